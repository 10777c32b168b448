import { copyQuietly } from './clipboard';
import type { ShareResult } from './share';

export async function shareText(title: string, text: string): Promise<ShareResult> {
  try {
    await navigator.share({ title, text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
  }
  // Many desktop browsers have no sheet, or refuse to open it.
  if (await copyQuietly(text)) return 'copied';
  throw new Error('This browser can neither share nor copy. Select the message and copy it.');
}
