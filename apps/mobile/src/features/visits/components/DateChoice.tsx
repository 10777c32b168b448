import { addDays, isDay, localInstant, localTime, type Instant, type Visit } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { DateTimeInput, FieldFrame } from '@/components/form';
import { AppText, Button, ChoicePills, Notice } from '@/components/ui';
import { explain } from '@/services/api';
import { formatDayTime } from '@/services/format';
import { showToast } from '@/services/toast';
import { useToday } from '@/store';

const SHORTCUTS = [
  { label: 'Tomorrow', days: 1 },
  { label: 'In a week', days: 7 },
  { label: 'In 2 weeks', days: 14 },
  { label: 'In 4 weeks', days: 28 },
];

export type DateChoiceProps = {
  visit: Visit;
  confirmLabel: string;
  /** May throw a Refusal, which is shown in the sheet. */
  onChoose: (at: Instant) => void;
};

/** Asks when the next visit to a shop should be. It starts at the same time of day, a week on. */
export function DateChoice({ visit, confirmLabel, onChoose }: DateChoiceProps): ReactElement {
  const today = useToday();
  const [day, setDay] = useState(addDays(today, 7));
  const [time, setTime] = useState(localTime(visit.scheduledAt));
  const [failure, setFailure] = useState<string>();
  const dayError = !isDay(day) || day < today ? 'Choose today or a later day' : undefined;
  const timeError = time ? undefined : 'Choose a time';

  const choose = (): void => {
    if (dayError ?? timeError) return;
    const at = localInstant(day, time);
    try {
      onChoose(at);
      showToast(`Next visit planned for ${formatDayTime(at)}`);
    } catch (error) {
      setFailure(explain(error));
    }
  };

  return (
    <>
      <AppText tone="muted">When is the next visit to {visit.customerName}?</AppText>
      <ChoicePills
        label="Shortcuts"
        options={SHORTCUTS.map(({ label, days }) => ({ label, value: addDays(today, days) }))}
        value={day}
        onChange={setDay}
      />
      <FieldFrame label="Date" error={dayError}>
        <DateTimeInput
          mode="date"
          label="Date"
          value={day}
          min={today}
          invalid={Boolean(dayError)}
          onChange={setDay}
        />
      </FieldFrame>
      <FieldFrame label="Start time" error={timeError}>
        <DateTimeInput
          mode="time"
          label="Start time"
          value={time}
          invalid={Boolean(timeError)}
          onChange={setTime}
        />
      </FieldFrame>
      {failure && <Notice kind="error" message={failure} />}
      <Button large label={confirmLabel} onPress={choose} />
    </>
  );
}
