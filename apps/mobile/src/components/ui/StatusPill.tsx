import type { ReactElement } from 'react';
import { tones, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Box } from './elements/elements';
import { Icon, type IconName } from './Icon';

type Props = { label: string; tone: Tone; icon?: IconName };

export function StatusPill({ label, tone, icon }: Props): ReactElement {
  return (
    <Box className="max-w-full flex-row items-center">
      <Box
        className="shrink flex-row items-center gap-1 rounded-control px-2.5 py-1"
        style={{ backgroundColor: tones[tone].tint }}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText variant="caption" tone={tone} className="shrink">
          {label}
        </AppText>
      </Box>
    </Box>
  );
}

export function UnsyncedPill(): ReactElement {
  return <StatusPill label="Unsynced" tone="amber" icon="cloud-upload-outline" />;
}
