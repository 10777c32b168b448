import type { AxiosAdapter } from 'axios';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** A Blob in a browser; on a phone, what React Native's FormData takes in its place. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export type Stop = () => void;

/** All that the store needs of the platform, so that Node can drive it with a fake. */
export interface Device {
  storage: KeyValueStorage;
  newId(): string;
  now(): number;
  /** From 0 up to 1. */
  random(): number;
  setTimer(run: () => void, ms: number): Stop;
  /** Runs `work` while nothing else, in any browser tab, holds the lock of that name. */
  withLock<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Present where other tabs share the storage. Tells which key one of them changed. */
  onOtherTabWrite?(listener: (key: string) => void): Stop;
  /** The app came to the foreground, or the network came back. */
  onWake(listener: () => void): Stop;
  /** The app is leaving the screen and may be killed. */
  onHide(listener: () => void): Stop;
  isInForeground(): boolean;
  /** Photos that wait for their upload. */
  photos: {
    read(id: string): Promise<UploadFile | null>;
    release(id: string): Promise<void>;
  };
  /** Stands in for the network. */
  adapter?: AxiosAdapter;
}
