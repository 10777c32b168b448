import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes, type Tone } from '@/theme';
import { AppText, type TextTone } from './AppText';
import { Card } from './Card';
import { Box } from './elements/elements';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

export type Figure = {
  label: string;
  value: string | number;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
};

export type FigureTile = Figure & { note?: string; noteTone?: TextTone };

const DIGIT_WIDTH = 11;
const TILE_PADDING = 24;

type Props = {
  figures: readonly FigureTile[];
  /** Three across suits counts; two across leaves room for money. */
  columns?: 2 | 3;
};

export function FigureTiles({ figures, columns = 3 }: Props): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const layout = columns === 3 ? 'items-center px-1' : 'px-3';
  const align = columns === 3 ? 'text-center' : '';
  return (
    <Box className="flex-row flex-wrap gap-2">
      {figures.map(({ label, value, icon, tone, note, noteTone = 'muted', onPress }) => (
        // A tile widens to fit its figure, so that an amount never breaks between digits.
        <Box
          key={label}
          className={`grow ${columns === 3 ? 'basis-1/4' : 'basis-2/5'}`}
          style={{
            minWidth: Math.min(
              String(value).length * DIGIT_WIDTH * fontScale + TILE_PADDING,
              width - 2 * sizes.gutter,
            ),
          }}
        >
          <Card
            testID={`figure-${label}`}
            onPress={onPress}
            className={`grow gap-0.5 py-3 ${layout}`}
          >
            <IconDisc icon={icon} tone={tone} size={32} />
            <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </AppText>
            <AppText variant="caption" tone="muted" className={align}>
              {label}
            </AppText>
            {note ? (
              <AppText variant="caption" tone={noteTone} className={align}>
                {note}
              </AppText>
            ) : null}
          </Card>
        </Box>
      ))}
    </Box>
  );
}
