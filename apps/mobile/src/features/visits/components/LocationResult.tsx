import { betterPin, commands, type NoFixReason, type Point, type Visit } from '@crm/domain';
import type { ReactElement } from 'react';
import { confirm, Notice, type Action } from '@/components/ui';
import { LOCATION_SETTINGS_LABEL, openLocationSettings } from '@/services/location';
import { showToast } from '@/services/toast';
import { attempt, useAccount, useRecord } from '@/store';
import { LOCATING } from '../describeLocation';
import { useLocationWords } from '../hooks/useLocationWords';

const FIXED_IN_SETTINGS: (NoFixReason | null)[] = ['denied', 'denied_for_good', 'services_off'];

const OPEN_SETTINGS: Action = {
  label: LOCATION_SETTINGS_LABEL,
  onPress: () => void attempt(openLocationSettings),
};

type Props = {
  visit: Visit;
  mine: boolean;
  /** Drawn ahead of the check-in, as it will first read. */
  awaited: boolean;
};

export function LocationResult({ visit, mine, awaited }: Props): ReactElement {
  const account = useAccount();
  const customer = useRecord('customers', visit.customerId);
  const words = useLocationWords(visit);
  const { kind, label, message } = awaited ? LOCATING : words;
  const pin = customer && betterPin(visit, customer);

  const savePin = async (to: Point): Promise<void> => {
    if (await attempt(() => account.submit(commands.editCustomer, visit.customerId, to))) {
      showToast('The shop’s location is saved');
    }
  };
  const correctPin = async (to: Point): Promise<void> => {
    const sure = await confirm({
      title: 'Move the shop’s location?',
      message: `Do this only if the check-in was made at ${visit.customerName}. The move is recorded under your name, and this visit keeps its distance.`,
      confirmLabel: 'Move it',
    });
    if (sure) await savePin(to);
  };

  let action: Action | undefined;
  if (pin && customer.lat === null) {
    action = { label: "Save as this shop's location", onPress: () => void savePin(pin) };
  } else if (pin && kind === 'warning') {
    action = { label: 'Correct the shop’s location', onPress: () => void correctPin(pin) };
  } else if (mine && FIXED_IN_SETTINGS.includes(visit.checkInNoFixReason)) {
    action = OPEN_SETTINGS;
  }
  return <Notice kind={kind} title={label} message={message} action={action} />;
}
