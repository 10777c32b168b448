import type { RepPerformance } from '@crm/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, Box, Card, type TextTone } from '@/components/ui';
import { sizes } from '@/theme';
import { ageText, growthText, growthTone, percentText } from '../figureText';
import { useMoney } from '../hooks/useMoney';
import { FigureCell } from './FigureCell';

type Column = {
  label: string;
  text: (rep: RepPerformance) => string;
  tone?: (rep: RepPerformance) => TextTone;
};

const COLUMNS: Column[] = [
  {
    label: 'Growth',
    text: (rep) => growthText(rep.growthPercent),
    tone: (rep) => growthTone(rep.growthPercent),
  },
  { label: 'Of target', text: (rep) => percentText(rep.attainmentPercent) },
  { label: 'Productive', text: (rep) => percentText(rep.productivePercent) },
  { label: 'Week’s visits', text: (rep) => String(rep.visitsThisWeek) },
  { label: 'Open issues', text: (rep) => String(rep.openIssues) },
  { label: 'Issue age', text: (rep) => ageText(rep.averageIssueAgeDays) },
];

/** In a browser, a large team's rows then add little to opening the tab. */
const LAID_OUT_WHEN_NEAR =
  'web:[contain-intrinsic-height:auto_140px] web:[content-visibility:auto]';

const rankedName = ({ memberId, name }: RepPerformance, index: number): string =>
  memberId === null ? name : `${index + 1}. ${name}`;

type Props = { reps: readonly RepPerformance[] };

/** A table where its columns fit; on a phone, each row folds its figures under the name. */
export function RepRanking({ reps }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card testID="rep-ranking" className="px-4 py-1">
      {width >= sizes.column * fontScale ? <WideRows reps={reps} /> : <FoldedRows reps={reps} />}
    </Card>
  );
}

function FoldedRows({ reps }: Props): ReactElement {
  const money = useMoney();
  return (
    <Box role="list">
      {reps.map((rep, index) => (
        <Box
          key={rep.memberId}
          role="listitem"
          className={`gap-2 py-3 ${LAID_OUT_WHEN_NEAR} ${index > 0 ? 'border-t border-line' : ''}`}
        >
          <Box className="flex-row justify-between gap-3">
            <AppText variant="strong" className="shrink" numberOfLines={2}>
              {rankedName(rep, index)}
            </AppText>
            <AppText variant="strong" tone="brand" className="shrink-0">
              {money(rep.sales)}
            </AppText>
          </Box>
          <Box className="flex-row flex-wrap gap-y-2">
            {COLUMNS.map(({ label, text, tone }) => (
              <FigureCell
                key={label}
                label={label}
                value={text(rep)}
                tone={tone?.(rep)}
                className="w-1/3"
              />
            ))}
          </Box>
        </Box>
      ))}
    </Box>
  );
}

function WideRows({ reps }: Props): ReactElement {
  const money = useMoney();
  const columns: Column[] = [{ label: 'Sales', text: (rep) => money(rep.sales) }, ...COLUMNS];
  const cell = (index: number): string => `pl-1 text-right ${index === 0 ? 'w-28' : 'w-[72px]'}`;
  return (
    <Box role="table" aria-label="Reps by sales">
      <Box role="row" className="flex-row items-end py-3">
        <AppText role="columnheader" variant="caption" tone="muted" className="flex-1">
          Rep
        </AppText>
        {columns.map(({ label }, index) => (
          <AppText
            key={label}
            role="columnheader"
            variant="caption"
            tone="muted"
            className={cell(index)}
          >
            {label}
          </AppText>
        ))}
      </Box>
      {reps.map((rep, rank) => (
        <Box
          key={rep.memberId}
          role="row"
          className="flex-row items-center border-t border-line py-3"
        >
          <AppText role="rowheader" variant="label" className="flex-1" numberOfLines={2}>
            {rankedName(rep, rank)}
          </AppText>
          {columns.map(({ label, text, tone }, index) => (
            <AppText
              key={label}
              role="cell"
              variant="detail"
              tone={tone?.(rep)}
              className={cell(index)}
            >
              {text(rep)}
            </AppText>
          ))}
        </Box>
      ))}
    </Box>
  );
}
