import type { ReactElement } from 'react';
import { FieldFrame } from '@/components/form';
import { Button } from '@/components/ui';
import { StoredImage } from '@/features/photos';
import type { ImageUpload } from '../hooks/useImageUpload';

type Props = { imageId: string | null; error?: string; upload: ImageUpload; onRemove: () => void };

export function ImageField({ imageId, error, upload, onRemove }: Props): ReactElement {
  return (
    <FieldFrame
      label="Image (optional)"
      hint="Reps see it with the campaign. A share carries the text alone."
      error={error}
    >
      {imageId ? (
        <>
          <StoredImage id={imageId} label="Campaign image" />
          <Button
            variant="secondary"
            icon="trash-outline"
            label="Remove image"
            onPress={onRemove}
          />
        </>
      ) : (
        <Button
          variant="secondary"
          icon="image-outline"
          label="Add image"
          loading={upload.uploading}
          onPress={() => void upload.pick()}
        />
      )}
    </FieldFrame>
  );
}
