import { UNASSIGNED } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { OptionSheet, Pill } from '@/components/ui';
import { useTeamOptions } from '../hooks/useTeamOptions';

type Props = {
  value: string | null;
  onChange: (rep: string | null) => void;
  withUnassigned?: boolean;
};

const EVERYONE = 'All reps';

export function RepFilter({ value, onChange, withUnassigned = false }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const team = useTeamOptions();
  const options = withUnassigned ? [{ value: UNASSIGNED, label: 'Unassigned' }, ...team] : team;
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Pill
        role="button"
        label={value === null ? EVERYONE : (chosen?.label ?? 'Deactivated rep')}
        checked={value !== null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title="Filter by rep"
          options={options}
          value={value}
          noneLabel={EVERYONE}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
