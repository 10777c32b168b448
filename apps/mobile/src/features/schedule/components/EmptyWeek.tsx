import type { ReactElement } from 'react';
import { NothingYet, SkeletonRows } from '@/components/ui';
import { useLoaded, type Fetched } from '@/store';

type Props = { older: Fetched<void>; onAdd: () => void };

export function EmptyWeek({ older, onAdd }: Props): ReactElement | null {
  if (!useLoaded() || older.loading) return <SkeletonRows />;
  // The notice above says why nothing shows; the week may well have had visits.
  if (older.error) return null;
  return (
    <NothingYet
      icon="calendar-outline"
      title="No visits this week"
      hint="Plan your stops here, and each day’s appear on Today."
      action={{ label: 'Schedule a visit', onPress: onAdd }}
    />
  );
}
