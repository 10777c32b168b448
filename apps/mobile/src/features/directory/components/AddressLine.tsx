import { pointOf, type Customer } from '@crm/domain';
import type { ReactElement } from 'react';
import { IconLine } from '@/components/ui';
import { mapsLink, openLink } from '@/services/links';

type Props = { customer: Pick<Customer, 'address' | 'lat' | 'lng'> };

export function AddressLine({ customer: { address, lat, lng } }: Props): ReactElement | null {
  const place = address || pointOf(lat, lng);
  if (!place) return null;
  const text = address || 'Saved location';
  return (
    <IconLine
      icon="navigate-outline"
      text={text}
      spokenLabel={`${text}, open in maps`}
      onPress={() => openLink(mapsLink(place))}
    />
  );
}
