import { invalid, LIMITS } from '@crm/domain';

const FORMATS = ['jpeg', 'png', 'webp'];

/** The media type of an acceptable picture, by its content. Only the header is decoded. */
export async function imageTypeOf(bytes: Buffer): Promise<string> {
  // Only now: it takes 20 MB, and no other command or call needs it.
  const { default: sharp } = await import('sharp');
  // Each upload is looked at once, so the cache would only hold memory.
  sharp.cache(false);
  const image = await Promise.resolve()
    .then(() => sharp(bytes, { limitInputPixels: false }).metadata())
    .catch(() => undefined);
  if (!image || !FORMATS.includes(image.format)) {
    throw invalid('file', 'The file must be a JPEG, PNG or WebP picture');
  }
  if (Math.max(image.width, image.height) > LIMITS.photoPixels) {
    throw invalid('file', `A picture can be at most ${LIMITS.photoPixels} pixels wide and high`);
  }
  return `image/${image.format}`;
}
