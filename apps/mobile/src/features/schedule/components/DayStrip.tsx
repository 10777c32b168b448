import type { Day } from '@crm/domain';
import moment from 'moment';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { AppText, Tappable } from '@/components/ui';
import { countOf } from '@/services/format';
import type { WeekDay } from '../hooks/useWeek';

type Props = {
  days: readonly WeekDay[];
  today: Day;
  /** The day in blue: the chosen one, or the one under a dragged visit. */
  marked: Day | null;
  onPick: (day: Day) => void;
  ref: Ref<View>;
};

export function DayStrip({ days, today, marked, onPick, ref }: Props): ReactElement {
  return (
    <View ref={ref} collapsable={false} className="flex-row">
      {days.map(({ day, visits }) => {
        const isMarked = day === marked;
        const rest = day === today ? 'border-brand' : 'border-surface';
        return (
          <Tappable
            key={day}
            role="button"
            aria-label={`${moment(day).format('ddd D')}, ${countOf(visits.length, 'visit')}`}
            onPress={() => onPick(day)}
            className={`flex-1 items-center rounded-control border py-1 active:opacity-60 ${isMarked ? 'border-brand bg-brand' : rest}`}
          >
            <AppText variant="caption" tone={isMarked ? 'white' : 'muted'} {...FITTED}>
              {moment(day).format('ddd')}
            </AppText>
            <AppText variant="heading" tone={isMarked ? 'white' : 'ink'} {...FITTED}>
              {moment(day).date()}
            </AppText>
            <AppText variant="caption" tone={isMarked ? 'white' : 'brand'} {...FITTED}>
              {visits.length || '–'}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const FITTED = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
