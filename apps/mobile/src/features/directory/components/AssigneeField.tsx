import { mayBeAssigned } from '@crm/domain';
import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { PickerField } from '@/components/form';
import { useMe, useRecord, useRecordsWhere } from '@/store';
import { ROLE_LABELS } from '../constants/roles';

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
  const options = useRecordsWhere('members', (member) => mayBeAssigned(member, customer, me))
    .map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      detail: ROLE_LABELS[role],
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return <PickerField {...field} label="Assignee" options={options} />;
}
