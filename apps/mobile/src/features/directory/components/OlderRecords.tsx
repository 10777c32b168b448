import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { explain } from '@/services/api';
import type { Fetched } from '@/store';

type Props = {
  /** Plural, such as "tasks". */
  noun: string;
  /** From `useHistory`. */
  fetched: Fetched<void>;
};

/** Says so under a list when its older records could not be fetched. */
export function OlderRecords({ noun, fetched: { error, reload } }: Props): ReactElement | null {
  if (!error) return null;
  const message = explain(error, `Showing older ${noun}`);
  return <Notice message={message} action={{ label: 'Try again', onPress: reload }} />;
}
