import type { ImageSource } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { photoFiles } from '@/services/photoFiles';
import { useAccount, useAccountState, useFetched } from '@/store';

type Attempt = { source: ImageSource; key: string };

interface StoredImageState {
  attempt: Attempt | undefined;
  /** Why there is no picture to show. */
  absence: string | null;
  onLoad(): void;
  onError(): void;
}

/** The copy on this device while there is one, else the server's, tried again after each sync. */
export function useStoredImage(id: string): StoredImageState {
  const account = useAccount();
  const { answer, error, reload } = useFetched<Attempt>(id, async () => {
    const uri = await photoFiles.uriOf(id);
    return { source: uri ? { uri } : await account.api.fileSource(id), key: account.newId() };
  });
  const [failedId, setFailedId] = useState<string | null>(null);
  const missing = failedId === id || error !== undefined;
  const offline = useAccountState(({ sync }) => sync.text.trouble?.kind === 'no_connection');

  const lastSyncAt = useAccountState(({ sync }) => sync.lastSyncAt);
  const retry = useEffectEvent(() => missing && reload());
  useEffect(() => void retry(), [lastSyncAt]);

  const reason = offline ? 'Needs a connection' : 'Not uploaded yet';
  return {
    attempt: answer,
    absence: missing ? reason : null,
    onLoad: () => setFailedId(null),
    onError: () => setFailedId(id),
  };
}
