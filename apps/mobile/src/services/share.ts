import { Share } from 'react-native';

/** `copied`: there was no share sheet, so the text is on the clipboard. */
export type ShareResult = 'shared' | 'copied' | 'dismissed';

/** Opens the system share sheet. Android never tells of a dismissal, so there it is always `shared`. */
export async function shareText(title: string, message: string): Promise<ShareResult> {
  const { action } = await Share.share({ title, message }, { subject: title, dialogTitle: title });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
