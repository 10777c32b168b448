import { LIMITS } from '@crm/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, IconLine, type IconName, type TextTone } from '@/components/ui';
import { countOf } from '@/services/format';
import { notesStatusIn, useAccountState, type NotesStatus } from '@/store';

const LINES: Record<NotesStatus | 'empty', { text: string; tone: TextTone; icon: IconName }> = {
  empty: { text: 'Saves as you type', tone: 'muted', icon: 'create-outline' },
  saving: { text: 'Saving…', tone: 'muted', icon: 'ellipsis-horizontal' },
  saved: { text: 'Saved on this phone', tone: 'muted', icon: 'phone-portrait-outline' },
  unsynced: { text: 'Saved on this phone · unsynced', tone: 'amber', icon: 'cloud-upload-outline' },
  synced: { text: 'Synced', tone: 'green', icon: 'cloud-done-outline' },
  failed: {
    text: 'Could not save on this phone. Keep the app open until this has synced.',
    tone: 'red',
    icon: 'alert-circle-outline',
  },
  not_sent: {
    text: 'Not sent: the server refused an edit. See it in Sync',
    tone: 'red',
    icon: 'alert-circle-outline',
  },
};

type Props = {
  visitId: string;
  empty: boolean;
  behind: boolean;
  /** Characters left, once the limit is near; negative past it. */
  room: number | null;
};

export const NotesStatusLine = memo(function NotesStatusLine(props: Props): ReactElement {
  const { visitId, empty, behind, room } = props;
  const status = useAccountState((state) => notesStatusIn(state, visitId));
  const limit = LIMITS.notes.toLocaleString('en-US');
  return (
    <View testID="notes-status" className="gap-1">
      <IconLine
        {...LINES[status === 'synced' && empty ? 'empty' : status]}
        onPress={status === 'not_sent' ? () => router.navigate('/sync') : undefined}
      />
      {behind && status === 'synced' && (
        <AppText variant="detail" tone="muted">
          Another device has changed this text. It updates when you leave the box.
        </AppText>
      )}
      {room !== null && (
        <AppText variant="detail" tone={room < 0 ? 'red' : 'amber'}>
          {room < 0
            ? `${countOf(-room, 'character')} over the limit of ${limit}. Nothing is cut, but changes stay on this phone until it fits.`
            : `${countOf(room, 'character')} left of ${limit}`}
        </AppText>
      )}
    </View>
  );
});
