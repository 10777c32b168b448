import { OUTCOMES, type Instant, type Outcome, type Visit } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { AppText, Button, Sheet } from '@/components/ui';
import { formatDayTime } from '@/services/format';
import { attempt, useAccount } from '@/store';
import { OUTCOME_LOOKS } from '../constants/looks';
import { checkOut } from '../visiting';
import { DateChoice } from './DateChoice';

type Props = {
  visit: Visit;
  title: string;
  /** What choosing an outcome will do. */
  message: string;
  onClose: () => void;
  onCheckedOut?: () => void;
};

/** Closes a visit that was left in progress, with one tap on its outcome. */
export function CloseVisitSheet(props: Props): ReactElement {
  const { visit, title, message, onClose, onCheckedOut } = props;
  const account = useAccount();
  const [dating, setDating] = useState(false);

  const finish = (outcome: Outcome, rescheduledTo?: Instant): void => {
    checkOut(account, visit.id, outcome, rescheduledTo);
    onClose();
    onCheckedOut?.();
  };
  const choose = async (outcome: Outcome): Promise<void> => {
    if (outcome === 'rescheduled') setDating(true);
    else if (!(await attempt(() => finish(outcome)))) onClose();
  };

  // One sheet for both steps: iOS may refuse to show a second while the first is still leaving.
  if (dating) {
    return (
      <Sheet visible title="New date" onClose={() => setDating(false)}>
        <DateChoice
          visit={visit}
          confirmLabel="Reschedule"
          onChoose={(at) => finish('rescheduled', at)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={OUTCOMES.map((outcome) => (
        <Button
          key={outcome}
          large
          variant="secondary"
          label={OUTCOME_LOOKS[outcome].label}
          icon={OUTCOME_LOOKS[outcome].icon}
          onPress={() => void choose(outcome)}
        />
      ))}
    >
      <AppText>
        The visit to {visit.customerName} has been open since{' '}
        {formatDayTime(visit.checkInAt ?? visit.scheduledAt)}. {message}
      </AppText>
    </Sheet>
  );
}
