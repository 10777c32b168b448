import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toast';

/** Copies, and says whether that worked. */
export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? 'Copied' : 'Could not copy', copied ? 'success' : 'error');
}
