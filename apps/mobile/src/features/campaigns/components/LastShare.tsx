import type { ReactElement } from 'react';
import { IconLine, UnsyncedPill } from '@/components/ui';
import { formatDay } from '@/services/format';
import { useRecord, useRecordsWhere, useUnsynced } from '@/store';

type Props = { campaignId: string; customerId: string };

/** Tells that this shop has had the campaign already, so that it is not sent twice by mistake. */
export function LastShare({ campaignId, customerId }: Props): ReactElement | null {
  const sends = useRecordsWhere(
    'campaignSends',
    (send) => send.campaignId === campaignId && send.customerId === customerId,
  );
  const [last] = [...sends].sort((a, b) => b.sentAt.localeCompare(a.sentAt));
  const contact = useRecord('contacts', last?.contactId);
  const unsynced = useUnsynced(...sends.map((send) => send.id));
  if (!last) return null;
  return (
    <>
      <IconLine
        icon="checkmark-circle-outline"
        tone="green"
        text={`Shared with ${contact?.name ?? 'a former contact'} · ${formatDay(last.sentAt)}`}
      />
      {unsynced && <UnsyncedPill />}
    </>
  );
}
