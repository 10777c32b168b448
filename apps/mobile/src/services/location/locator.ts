import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { Fix, Locator, PlatformPermission } from './types';

function permissionOf({ status, canAskAgain }: Location.PermissionResponse): PlatformPermission {
  if (status === 'granted') return 'granted';
  if (status === 'undetermined') return 'unasked';
  return canAskAgain ? 'not_granted' : 'blocked';
}

function fixOf({ coords, timestamp, mocked = false }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
  return { lat, lng, accuracyM, mocked, takenAt: timestamp };
}

async function measure(accuracy: Location.Accuracy): Promise<Fix> {
  const options = { accuracy, mayShowUserSettingsDialog: false };
  return fixOf(await Location.getCurrentPositionAsync(options));
}

export const locator: Locator = {
  servicesOn: () => Location.hasServicesEnabledAsync(),
  permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),
  ask: async () => permissionOf(await Location.requestForegroundPermissionsAsync()),
  // Satellites answer best in the parking lot, Wi-Fi under a steel roof.
  sources: [Location.Accuracy.High, Location.Accuracy.Balanced].map(
    (accuracy) => () => measure(accuracy),
  ),
  async lastKnown() {
    const position = await Location.getLastKnownPositionAsync();
    return position && fixOf(position);
  },
  settingsLabel: 'Open settings',
  async openSettings() {
    // Android keeps the switch for the whole phone apart from the app's permissions.
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    }
    return Linking.openSettings();
  },
};
