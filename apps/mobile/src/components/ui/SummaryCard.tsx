import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Box } from './elements/elements';
import type { Figure } from './FigureTiles';
import { IconDisc } from './IconDisc';

type Props = { title: string; figures: readonly Figure[] };

export function SummaryCard({ title, figures }: Props): ReactElement {
  return (
    <Box className="gap-3 rounded-card bg-brand py-4">
      <AppText variant="strong" tone="white" className="px-4">
        {title}
      </AppText>
      <Box className="flex-row">
        {figures.map(({ label, value, icon, tone, onPress }, index) => {
          const Cell = onPress ? Pressable : View;
          return (
            <Cell
              key={label}
              accessible
              role={onPress ? 'button' : 'group'}
              aria-label={`${value} ${label}`}
              {...(onPress && { onPress })}
              className={`flex-1 items-center gap-0.5 px-1 ${index > 0 ? 'border-l border-white/25' : ''} ${onPress ? 'active:opacity-60' : ''}`}
            >
              <IconDisc icon={icon} tone={tone} size={36} solid />
              <AppText variant="title" tone="white">
                {value}
              </AppText>
              <AppText variant="caption" tone="white" className="text-center">
                {label}
              </AppText>
            </Cell>
          );
        })}
      </Box>
    </Box>
  );
}
