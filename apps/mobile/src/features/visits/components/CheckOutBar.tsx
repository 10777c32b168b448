import { OUTCOMES, type Outcome, type Visit } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Button, Icon } from '@/components/ui';
import { attempt, useAccount } from '@/store';
import { OUTCOME_LOOKS } from '../constants/looks';
import { checkOut } from '../visiting';
import { DateSheet } from './DateSheet';

type Props = { visit: Visit };

export function CheckOutBar({ visit }: Props): ReactElement {
  const account = useAccount();
  const [outcome, setOutcome] = useState<Outcome>();
  const [blocked, setBlocked] = useState(false);
  const [dating, setDating] = useState(false);

  const press = (): void => {
    if (!outcome) setBlocked(true);
    else if (outcome === 'rescheduled') setDating(true);
    else void attempt(() => checkOut(account, visit.id, outcome));
  };

  const missing = blocked && !outcome;
  return (
    <>
      {missing && (
        <AppText role="alert" aria-live="assertive" variant="label" tone="red">
          Choose an outcome to check out
        </AppText>
      )}
      <View role="radiogroup" aria-label="Outcome" className="flex-row gap-1.5">
        {OUTCOMES.map((each) => {
          const { label, icon } = OUTCOME_LOOKS[each];
          const chosen = each === outcome;
          const edge = missing ? 'border-red-ink' : 'border-line';
          return (
            <Pressable
              key={each}
              role="radio"
              aria-label={label}
              aria-checked={chosen}
              onPress={() => setOutcome(each)}
              className={`min-h-control flex-auto items-center justify-center rounded-control border p-1 active:opacity-60 ${chosen ? 'border-brand bg-blue-tint' : `bg-surface ${edge}`}`}
            >
              <Icon name={chosen ? 'checkmark-circle' : icon} tone={chosen ? 'blue' : 'grey'} />
              <AppText variant="label" tone={chosen ? 'blue' : 'grey'} className="text-center">
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      <Button large icon="exit-outline" label="Check out" onPress={press} />
      {dating && (
        <DateSheet
          visit={visit}
          title="New date"
          confirmLabel="Reschedule"
          onChoose={(at) => checkOut(account, visit.id, 'rescheduled', at)}
          onClose={() => setDating(false)}
        />
      )}
    </>
  );
}
