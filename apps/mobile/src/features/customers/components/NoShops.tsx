import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Box, NothingYet, SkeletonRows, TextLink } from '@/components/ui';
import { useIsManager, useLoaded } from '@/store';
import type { ShopSearch } from '../hooks/useShopSearch';

type Props = { search: ShopSearch };

export function NoShops({ search }: Props): ReactElement {
  const isManager = useIsManager();
  if (!useLoaded()) return <SkeletonRows />;
  if (search.all.length > 0) {
    return (
      <NothingYet
        icon="search-outline"
        title="No customers match"
        hint="Try fewer letters or fewer filters."
        action={{ label: 'Clear search and filters', onPress: search.clear }}
      />
    );
  }
  return (
    <Box className="items-center">
      <NothingYet
        icon="people-outline"
        title="No customers yet"
        hint={
          isManager
            ? 'Add the shops that your team calls on, or bring them in from a spreadsheet.'
            : 'The shops that you add, or that your manager assigns to you, appear here.'
        }
        action={{ label: 'Add your first customer', onPress: () => router.push('/customers/new') }}
      />
      {isManager && (
        <TextLink label="Import customers" onPress={() => router.push('/import/customers')} />
      )}
    </Box>
  );
}
