import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { label: string; tone: Tone; icon?: IconName };

export const StatusPill = memo(function StatusPill({ label, tone, icon }: Props): ReactElement {
  return (
    <View className="max-w-full flex-row items-center">
      <View
        className="shrink flex-row items-center gap-1 rounded-control px-2.5 py-1"
        style={{ backgroundColor: tones[tone].tint }}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText variant="caption" tone={tone} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
});

export function UnsyncedPill(): ReactElement {
  return <StatusPill label="Unsynced" tone="amber" icon="cloud-upload-outline" />;
}
