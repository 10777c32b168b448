import { mayBeAssigned } from '@crm/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { PickerField } from '@/components/form';
import { useMe, useRecord } from '@/store';
import { useTeamOptions } from '../hooks/useTeamOptions';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: Path<Values>;
  /** Narrows the choice to this customer's rep and the managers. */
  customerId: string | null | undefined;
};

export function AssigneeField<Values extends FieldValues>({
  customerId,
  ...field
}: Props<Values>): ReactElement {
  const me = useMe();
  const customer = useRecord('customers', customerId) ?? null;
  const options = useTeamOptions((member) => mayBeAssigned(member, customer, me));
  const holder = useRecord('members', useWatch(field));
  const placeholder = holder?.active === false ? 'unassigned' : undefined;
  return <PickerField {...field} label="Assignee" options={options} placeholder={placeholder} />;
}
