import { locator } from './locator';

export { locate } from './locate';
export { readLocationPermission, type LocationPermission } from './permission';
export type { Fix, FixResult } from './types';

/** A browser cannot open its settings, so there the button explains where they are. */
export const { openSettings: openLocationSettings, settingsLabel: LOCATION_SETTINGS_LABEL } =
  locator;
