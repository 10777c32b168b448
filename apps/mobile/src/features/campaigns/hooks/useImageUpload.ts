import { useState } from 'react';
import { pickPhoto } from '@/services/pickPhoto';
import { attempt, useAccount } from '@/store';

export interface ImageUpload {
  uploading: boolean;
  pick(): Promise<void>;
}

/** Uploads as soon as an image is picked, so that the form and its draft hold only the id. */
export function useImageUpload(onUploaded: (imageId: string) => void): ImageUpload {
  const { api } = useAccount();
  const [uploading, setUploading] = useState(false);
  const pick = async (): Promise<void> => {
    await attempt(async () => {
      const photo = await pickPhoto();
      if (!photo) return;
      setUploading(true);
      onUploaded((await api.upload<{ id: string }>('/files', photo.file, { expect: 'id' })).id);
    }, 'Adding an image');
    setUploading(false);
  };
  return { uploading, pick };
}
