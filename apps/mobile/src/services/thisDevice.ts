import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from './device';
import { newId } from './ids';
import { lifecycle } from './lifecycle';
import { photoFiles } from './photoFiles';

export const thisDevice: Device = {
  ...lifecycle,
  storage: AsyncStorage,
  photos: photoFiles,
  newId,
  now: () => Date.now(),
  random: Math.random,
  setTimer(run, ms) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
