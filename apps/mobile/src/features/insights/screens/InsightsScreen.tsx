import type { Insights, Month } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout';
import { NothingYet, Notice, SkeletonRows } from '@/components/ui';
import { explain } from '@/services/api';
import { formatDayTime } from '@/services/format';
import { MonthFigures } from '../components/MonthFigures';
import { MonthSwitch } from '../components/MonthSwitch';
import { useFigures } from '../hooks/useFigures';

type Choice = { month: Month; currentMonth: Month };

export function InsightsScreen(): ReactElement {
  const [choice, setChoice] = useState<Choice | null>(null);
  const [pulled, setPulled] = useState(false);
  const { answer, loading, error, reload } = useFigures<Insights>(
    choice ? `/insights?month=${choice.month}` : '/insights',
  );
  if (pulled && !loading) setPulled(false);

  // No choice means the current month: it follows the calendar, and is remembered under one name.
  const choose = (month: Month): void => {
    const currentMonth = answer?.currentMonth ?? choice?.currentMonth ?? month;
    setChoice(month === currentMonth ? null : { month, currentMonth });
  };
  const tryAgain = { label: 'Try again', onPress: reload };

  return (
    <Page
      tab
      title="Insights"
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        reload();
      }}
    >
      {answer && error !== undefined && (
        <Notice
          kind="warning"
          title={`Figures from ${formatDayTime(answer.computedAt)}`}
          message={explain(error, 'Updating them')}
          action={tryAgain}
        />
      )}
      {answer && <MonthFigures insights={answer} onChoose={choose} />}
      {!answer && choice && (
        <MonthSwitch month={choice.month} isLast={false} note="" onChange={choose} />
      )}
      {!answer && loading && <SkeletonRows />}
      {!answer && !loading && (
        <NothingYet
          icon="cloud-offline-outline"
          title={explain(error, 'Loading these figures')}
          action={tryAgain}
        />
      )}
    </Page>
  );
}
