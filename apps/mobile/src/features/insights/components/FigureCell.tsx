import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, type TextTone } from '@/components/ui';

type Props = { label: string; value: string; tone?: TextTone; className?: string };

export function FigureCell({ label, value, tone, className }: Props): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className={className}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="strong" tone={tone}>
        {value}
      </AppText>
    </View>
  );
}
