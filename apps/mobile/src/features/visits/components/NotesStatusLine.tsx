import { characterCount, LIMITS } from '@crm/domain';
import { router } from 'expo-router';
import { useSyncExternalStore, type ReactElement } from 'react';
import {
  AppText,
  Box,
  IconLine,
  type HeldText,
  type IconName,
  type TextTone,
} from '@/components/ui';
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

const COUNT_FROM = LIMITS.notes - 2000;

/** Characters left, once the limit is near; negative past it. */
function roomLeft(text: string): number | null {
  const count = text.length < COUNT_FROM ? 0 : characterCount(text);
  return count < COUNT_FROM ? null : LIMITS.notes - count;
}

type Props = { visitId: string; held: HeldText; behind: boolean };

export function NotesStatusLine({ visitId, held, behind }: Props): ReactElement {
  const empty = useSyncExternalStore(held.subscribe, () => held.get() === '');
  const status = useAccountState((state) => notesStatusIn(state, visitId));
  return (
    <Box testID="notes-status" className="gap-1">
      <IconLine
        {...LINES[status === 'synced' && empty ? 'empty' : status]}
        onPress={status === 'not_sent' ? () => router.navigate('/sync') : undefined}
      />
      {behind && status === 'synced' && (
        <AppText variant="detail" tone="muted">
          Another device has changed this text. It updates when you leave the box.
        </AppText>
      )}
      <RoomLeft held={held} />
    </Box>
  );
}

const LIMIT = LIMITS.notes.toLocaleString('en-US');

function RoomLeft({ held }: { held: HeldText }): ReactElement | null {
  const room = useSyncExternalStore(held.subscribe, () => roomLeft(held.get()));
  if (room === null) return null;
  return (
    <AppText variant="detail" tone={room < 0 ? 'red' : 'amber'}>
      {room < 0
        ? `${countOf(-room, 'character')} over the limit of ${LIMIT}. Nothing is cut, but changes stay on this phone until it fits.`
        : `${countOf(room, 'character')} left of ${LIMIT}`}
    </AppText>
  );
}
