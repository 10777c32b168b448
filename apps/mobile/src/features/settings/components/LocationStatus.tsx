import type { ReactElement } from 'react';
import { AppText, Box, Card, StatusPill, TextLink } from '@/components/ui';
import { LOCATION_SETTINGS_LABEL, openLocationSettings } from '@/services/location';
import { attempt } from '@/store';
import { LOCATION_STATUSES } from '../constants/locationStatuses';
import { useLocationPermission } from '../hooks/useLocationPermission';

export function LocationStatus(): ReactElement {
  const permission = useLocationPermission();
  const status = permission && LOCATION_STATUSES[permission];
  return (
    <Card>
      <Box className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="strong">Location permission</AppText>
        {status && <StatusPill label={status.label} tone={status.tone} />}
      </Box>
      <AppText variant="detail" tone="muted">
        {status?.detail ?? 'Checking…'}
      </AppText>
      {status?.fixable && (
        <Box className="-my-2 items-start">
          <TextLink
            label={LOCATION_SETTINGS_LABEL}
            onPress={() => void attempt(openLocationSettings)}
          />
        </Box>
      )}
    </Card>
  );
}
