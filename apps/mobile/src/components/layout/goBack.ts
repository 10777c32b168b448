import { router } from 'expo-router';

/** A page opened from a link, a notification or a reload has no history, and leads to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
