import type { ReactElement } from 'react';
import { AppText, Box, Card, IconDisc, Notice } from '@/components/ui';
import { appUpdates } from '@/services/appUpdates';
import { countOf, formatDayTime, formatTime } from '@/services/format';
import { useAccountState } from '@/store';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { useUpdateReady } from '../hooks/useUpdateReady';

export function SyncOverview(): ReactElement {
  const { label, icon, tone } = useSyncSummary();
  const { text, photos, lastSyncAt, queueUnsaved, unreadableWrites } = useAccountState(
    ({ sync }) => sync,
  );
  const updateReady = useUpdateReady();
  const trouble = text.trouble ?? photos.trouble;
  return (
    <Card className="gap-3 p-4">
      <Box className="flex-row items-center gap-3">
        <IconDisc icon={icon} tone={tone} size={48} />
        <Box className="flex-1">
          <AppText variant="heading">{label}</AppText>
          <AppText variant="detail" tone="muted">
            Last sync: {lastSyncAt ? formatDayTime(lastSyncAt) : 'never'}
          </AppText>
        </Box>
      </Box>
      {trouble && (
        <Notice
          kind="warning"
          title={`Last error, ${formatTime(trouble.at)}: ${trouble.message}`}
          message="Keep working. The app tries again by itself while it is open."
        />
      )}
      {queueUnsaved && (
        <Notice
          kind="error"
          message="This device could not store your latest work. Keep the app open until it has synced, and free some space."
        />
      )}
      {updateReady && !queueUnsaved && (
        <Notice
          message="A new version is ready. Your work is kept when you reload."
          action={{ label: 'Reload', onPress: appUpdates.reload }}
        />
      )}
      {unreadableWrites > 0 && (
        <Notice
          kind="error"
          message={`${countOf(unreadableWrites, 'stored change')} cannot be read, and will be left untouched. Updating the app may help.`}
        />
      )}
    </Card>
  );
}
