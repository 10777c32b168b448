import { commands } from '@crm/domain';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { attempt, useAccount, useIsManager } from '@/store';

type Props = { customerId: string };

export function ArchivedNotice({ customerId }: Props): ReactElement {
  const account = useAccount();
  const restore = (): void =>
    void attempt(() => account.submit(commands.editCustomer, customerId, { archived: false }));
  return useIsManager() ? (
    <Notice message="This customer is archived." action={{ label: 'Restore', onPress: restore }} />
  ) : (
    <Notice message="This customer is archived. A manager can restore it." />
  );
}
