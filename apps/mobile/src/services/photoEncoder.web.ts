import { colors } from '@/theme';
import type { OpenPhoto } from './photoEncoder';

/** On a canvas, because in a browser expo-image-manipulator resizes in script and stalls the page. */
export async function openPhoto(uri: string): Promise<OpenPhoto> {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: original.width,
    height: original.height,
    async encode({ width, height }, quality) {
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
      // JPEG has no transparency, and would show it as black.
      pen.fillStyle = colors.white;
      pen.fillRect(0, 0, width, height);
      pen.imageSmoothingQuality = 'high';
      pen.drawImage(original, 0, 0, width, height);
      const file = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: URL.createObjectURL(file), file, bytes: file.size };
    },
    close: () => original.close(),
  };
}
