import type { Instant } from '@crm/domain';
import type { ReactElement } from 'react';
import { IconLine } from '@/components/ui';
import { formatAgo } from '@/services/format';

/** `at` is undefined until the server has said. */
type Props = { at: Instant | null | undefined };

export function LastSync({ at }: Props): ReactElement {
  const known = at ? `Last sync ${formatAgo(at)}` : 'Never synced';
  return <IconLine icon="sync-outline" text={at === undefined ? 'Last sync —' : known} />;
}
