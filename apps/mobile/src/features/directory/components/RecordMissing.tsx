import { Refusal } from '@crm/domain';
import type { ReactElement } from 'react';
import { goBack, Page } from '@/components/layout';
import { NothingYet, SkeletonRows } from '@/components/ui';
import type { Fetched } from '@/store';

type Props = {
  /** Such as "Visit". */
  title: string;
  /** From `useOpenedRecord`. */
  fetched: Omit<Fetched<unknown>, 'answer'>;
};

/** The page shown in place of a record that is not on the phone. */
export function RecordMissing({ title, fetched }: Props): ReactElement {
  const { loading, error, reload } = fetched;
  const noun = title.toLowerCase();
  return (
    <Page title={title}>
      {loading ? (
        <SkeletonRows />
      ) : error && !(error instanceof Refusal) ? (
        <NothingYet
          icon="cloud-offline-outline"
          title={`This ${noun} is not on this device`}
          hint="Opening it needs a connection."
          action={{ label: 'Try again', onPress: reload }}
        />
      ) : (
        <NothingYet
          icon="help-circle-outline"
          title={`${title} not found`}
          hint={`This ${noun} has been deleted, or is not assigned to you.`}
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Page>
  );
}
