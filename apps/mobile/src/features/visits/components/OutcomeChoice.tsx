import { OUTCOMES, type Outcome } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Box, Icon, Tappable } from '@/components/ui';
import { OUTCOME_LOOKS } from '../constants/looks';

type Props = { value?: Outcome; missing: boolean; onChange: (outcome: Outcome) => void };

export function OutcomeChoice({ value, missing, onChange }: Props): ReactElement {
  const edge = missing ? 'border-red-ink' : 'border-line';
  return (
    <Box role="radiogroup" aria-label="Outcome" className="flex-row gap-1.5">
      {OUTCOMES.map((outcome) => {
        const { label, icon } = OUTCOME_LOOKS[outcome];
        const chosen = outcome === value;
        return (
          <Tappable
            key={outcome}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onChange(outcome)}
            className={`min-h-control flex-auto items-center justify-center rounded-control border p-1 active:opacity-60 ${chosen ? 'border-brand bg-blue-tint' : `bg-surface ${edge}`}`}
          >
            <Icon name={chosen ? 'checkmark-circle' : icon} tone={chosen ? 'blue' : 'grey'} />
            <AppText variant="label" tone={chosen ? 'blue' : 'grey'} className="text-center">
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </Box>
  );
}
