import type { Customer } from '@crm/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { PickerField, SwitchField } from '@/components/form';
import { useTeamOptions } from '@/features/directory';

export type RepValues = { assignedRepId: string | null; moveOpenItems: boolean };

type Props<Values extends RepValues> = {
  control: Control<Values>;
  /** The customers as they now are; none for a new one. */
  customers: readonly Customer[];
};

/** Picks a rep, and offers to move the former rep's work along where there is a former rep. */
export function RepFields<Values extends RepValues>(props: Props<Values>): ReactElement {
  // react-hook-form cannot name the fields of a form that it knows only in part.
  const control = props.control as unknown as Control<RepValues>;
  const to = useWatch({ control, name: 'assignedRepId' });
  const changesHands = props.customers.some(({ assignedRepId: from }) => from && to && from !== to);
  return (
    <>
      <PickerField
        control={control}
        name="assignedRepId"
        label="Assigned rep"
        options={useTeamOptions()}
        noneLabel="Unassigned"
        placeholder="Unassigned"
      />
      {changesHands && (
        <SwitchField
          control={control}
          name="moveOpenItems"
          label="Move planned visits and open items"
          hint="The former rep’s planned visits, open issues and open tasks go to the new rep."
        />
      )}
    </>
  );
}
