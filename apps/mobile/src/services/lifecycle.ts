import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Device } from './device';
import { createLocks } from './locks';

export type Lifecycle = Pick<
  Device,
  'withLock' | 'onOtherTabWrite' | 'onWake' | 'onHide' | 'isInForeground'
>;

export const lifecycle: Lifecycle = {
  withLock: createLocks(),
  onWake(listener) {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
      addNetworkStateListener(({ isConnected }) => isConnected && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  onHide(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') listener();
    });
    return () => subscription.remove();
  },
  isInForeground: () => AppState.currentState !== 'background',
};
