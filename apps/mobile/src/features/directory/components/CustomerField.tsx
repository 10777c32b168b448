import { useMemo, type ReactElement } from 'react';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { PickerField } from '@/components/form';
import { useRecords } from '@/store';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: Path<Values>;
  /** Offers "No customer". */
  optional?: boolean;
  disabled?: boolean;
};

const collator = new Intl.Collator('en');

export function CustomerField<Values extends FieldValues>({
  optional,
  ...field
}: Props<Values>): ReactElement {
  const customers = useRecords('customers');
  const chosenId: unknown = useWatch({ control: field.control, name: field.name });
  const options = useMemo(
    () =>
      customers
        .filter(({ id, archived }) => !archived || id === chosenId)
        .map(({ id, name, accountNo }) => ({ value: id, label: name, detail: accountNo })),
    [customers, chosenId],
  );
  const noneLabel = optional ? 'No customer' : undefined;
  return (
    <PickerField
      {...field}
      label="Customer"
      options={options}
      order={(a, b) => collator.compare(a.label, b.label)}
      noneLabel={noneLabel}
    />
  );
}
