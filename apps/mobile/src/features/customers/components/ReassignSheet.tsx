import { commands, type Customer } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, Notice, Sheet } from '@/components/ui';
import { explain } from '@/services/api';
import { countOf } from '@/services/format';
import { showToast } from '@/services/toast';
import { useAccount, type Account } from '@/store';
import { RepFields, type RepValues } from './RepFields';

type Props = { customers: readonly Customer[]; onClose: () => void; onDone?: () => void };

/** Between bursts the screen gets to draw, however many customers move. */
const BURST = 25;

async function reassign(account: Account, customers: Customer[], to: RepValues): Promise<void> {
  for (let done = 0; done < customers.length; done += BURST) {
    const burst = customers.slice(done, done + BURST);
    await Promise.all(burst.map(({ id }) => account.submit(commands.editCustomer, id, to)));
    await new Promise((resolve) => setTimeout(resolve));
  }
}

export function ReassignSheet({ customers, onClose, onDone }: Props): ReactElement {
  const account = useAccount();
  const [failure, setFailure] = useState<string>();
  const { control, handleSubmit, formState } = useForm<RepValues>({
    defaultValues: { assignedRepId: customers[0]?.assignedRepId ?? null, moveOpenItems: true },
  });
  const repId = useWatch({ control, name: 'assignedRepId' });
  const moving = customers.filter((customer) => customer.assignedRepId !== repId);

  const submit = handleSubmit(async (to) => {
    try {
      await reassign(account, moving, to);
    } catch (error) {
      return setFailure(explain(error));
    }
    showToast(`${countOf(moving.length, 'customer')} reassigned`);
    onClose();
    onDone?.();
  });

  return (
    <Sheet
      visible
      title={`Reassign ${countOf(customers.length, 'customer')}`}
      onClose={onClose}
      footer={
        <Button
          label="Reassign"
          disabled={moving.length === 0}
          loading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <RepFields control={control} customers={customers} />
      {failure ? <Notice kind="error" message={failure} /> : null}
    </Sheet>
  );
}
