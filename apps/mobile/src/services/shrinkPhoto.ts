import { LIMITS } from '@crm/domain';
import { openPhoto, type Jpeg, type PhotoSize } from './photoEncoder';

/** An encoder takes no target size, so these are tried in turn until the file is small enough. */
const TRIES = [
  { pixels: LIMITS.photoPixels, quality: 0.8 },
  { pixels: LIMITS.photoPixels, quality: 0.6 },
  { pixels: LIMITS.photoPixels, quality: 0.4 },
  { pixels: LIMITS.photoPixels / 2, quality: 0.6 },
];

function fitted({ width, height }: PhotoSize, pixels: number): PhotoSize {
  const scale = Math.min(1, pixels / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** A JPEG within the limits on pixels and bytes, never enlarged, without EXIF. */
export async function shrinkPhoto(uri: string): Promise<Jpeg> {
  const photo = await openPhoto(uri).catch(() => {
    throw new Error('That picture could not be opened. Choose a JPEG or PNG.');
  });
  try {
    for (const { pixels, quality } of TRIES) {
      const jpeg = await photo.encode(fitted(photo, pixels), quality);
      if (jpeg.bytes <= LIMITS.photoBytes) return jpeg;
    }
    throw new Error('That picture could not be made small enough. Choose another.');
  } finally {
    photo.close();
  }
}
