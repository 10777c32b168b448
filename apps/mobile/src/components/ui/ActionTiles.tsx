import type { ReactElement } from 'react';
import type { Tone } from '@/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Card } from './Card';
import { Box } from './elements/elements';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

export type ActionTile = Action & { icon: IconName; tone?: Tone };

type Props = { actions: readonly ActionTile[] };

export function ActionTiles({ actions }: Props): ReactElement {
  return (
    <Box className="flex-row flex-wrap gap-2">
      {actions.map(({ label, icon, tone, onPress }) => (
        <Card
          key={label}
          onPress={() => onPress()}
          className={`grow items-center gap-1.5 px-1 py-3 ${actions.length === 4 ? 'basis-2/5' : 'basis-1/4'}`}
        >
          <IconDisc icon={icon} tone={tone} />
          <AppText variant="label" className="text-center">
            {label}
          </AppText>
        </Card>
      ))}
    </Box>
  );
}
