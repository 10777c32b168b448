import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { AppText, Box, Icon, Tappable } from '@/components/ui';
import { tones } from '@/theme';
import { useSyncSummary } from '../hooks/useSyncSummary';

/** The right of the header: how sync stands, and the way to the Sync screen. */
export function SyncButton(): ReactElement {
  // A frame behind whatever the tap itself changed.
  const { label, icon, tone, count } = useDeferredValue(useSyncSummary());
  return (
    <Tappable
      role="button"
      aria-label={`Sync: ${label}`}
      onPress={() => router.navigate('/sync')}
      className="h-touch min-w-touch items-center justify-center active:opacity-50"
    >
      {count === 0 ? (
        <Icon name={icon} size={24} tone="white" />
      ) : (
        <Box
          className="flex-row items-center gap-1 rounded-full px-2 py-1"
          style={{ backgroundColor: tones[tone].tint }}
        >
          <Icon name={icon} size={18} tone={tone} />
          <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.3}>
            {count > 99 ? '99+' : count}
          </AppText>
        </Box>
      )}
    </Tappable>
  );
}
