import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toast';

/** Resolves to whether it worked. */
export function copyQuietly(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}

/** Copies, and says whether that worked. */
export async function copyText(text: string): Promise<void> {
  const copied = await copyQuietly(text);
  showToast(copied ? 'Copied' : 'Could not copy', copied ? 'success' : 'error');
}
