import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { UploadFile } from './device';

export interface PhotoSize {
  width: number;
  height: number;
}

export interface Jpeg {
  /** Good until the app closes: `photoFiles.keep` makes it last. */
  uri: string;
  file: UploadFile;
  bytes: number;
}

/** A decoded picture, upright. Its JPEGs are made from the pixels alone, so they carry no EXIF. */
export interface OpenPhoto extends PhotoSize {
  encode(size: PhotoSize, quality: number): Promise<Jpeg>;
  close(): void;
}

export async function openPhoto(uri: string): Promise<OpenPhoto> {
  const loading = ImageManipulator.manipulate(uri);
  const original = await loading.renderAsync().finally(() => loading.release());
  return {
    width: original.width,
    height: original.height,
    async encode(size, compress) {
      const resizing = ImageManipulator.manipulate(original).resize(size);
      const resized = await resizing.renderAsync().finally(() => resizing.release());
      const { uri } = await resized
        .saveAsync({ format: SaveFormat.JPEG, compress })
        .finally(() => resized.release());
      const file = { uri, name: 'photo.jpg', type: 'image/jpeg' };
      return { uri, file, bytes: new File(uri).size };
    },
    close: () => original.release(),
  };
}
