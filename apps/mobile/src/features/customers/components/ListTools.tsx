import type { Customer } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Box, TextLink } from '@/components/ui';
import type { Selection } from '../hooks/useSelection';

type Props = { shops: readonly Customer[]; selection: Selection };

/** What a manager can do to the list as a whole. */
export function ListTools({ shops, selection: { ids, choose, end } }: Props): ReactElement {
  return (
    <Box className="-my-2 flex-row flex-wrap justify-between gap-x-3">
      {ids ? (
        <>
          <TextLink
            label={`Select all ${shops.length}`}
            onPress={() => choose([...ids, ...shops.map(({ id }) => id)])}
          />
          <TextLink label="Cancel" onPress={end} />
        </>
      ) : (
        <>
          <TextLink label="Select to reassign" onPress={() => choose([])} />
          <TextLink label="Import customers" onPress={() => router.push('/import/customers')} />
        </>
      )}
    </Box>
  );
}
