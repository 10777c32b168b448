import type { Instant } from '@crm/domain';
import type { ReactElement } from 'react';
import { IconLine } from '@/components/ui';
import { useAgo } from '@/store';

/** `at` is undefined until the server has said. */
type Props = { at: Instant | null | undefined };

export function LastSync({ at }: Props): ReactElement {
  if (at) return <SyncedAgo at={at} />;
  return <IconLine icon="sync-outline" text={at === null ? 'Never synced' : 'Last sync —'} />;
}

function SyncedAgo({ at }: { at: Instant }): ReactElement {
  return <IconLine icon="sync-outline" text={`Last sync ${useAgo(at)}`} />;
}
