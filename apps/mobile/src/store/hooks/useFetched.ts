import type { SyncedRecords } from '@crm/domain';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { FetchableCollection } from '../sync/sync';
import { useMe, useRecord } from './records';
import { useAccount } from './session';

export interface Fetched<Answer> {
  answer: Answer | undefined;
  loading: boolean;
  /** A Refusal or Trouble from the last try. */
  error: unknown;
  reload(): void;
}

interface Outcome<Answer> {
  name: string;
  round: number;
  answer?: Answer;
  error?: unknown;
}

/** Asks the server when `name` changes (null: not at all). A failed reload keeps the answer. */
export function useFetched<Answer>(
  name: string | null,
  ask: () => Promise<Answer>,
): Fetched<Answer> {
  const [round, setRound] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Answer> | null>(null);
  const askNow = useEffectEvent(ask);
  useEffect(() => {
    if (name === null) return;
    let wanted = true;
    askNow().then(
      (answer) => wanted && setOutcome({ name, round, answer }),
      (error: unknown) =>
        wanted && setOutcome((last) => ({ ...(last?.name === name && last), name, round, error })),
    );
    return () => {
      wanted = false;
    };
  }, [name, round]);
  const reload = useCallback(() => setRound((count) => count + 1), []);
  const own = outcome?.name === name ? outcome : null;
  const loading = name !== null && own?.round !== round;
  return { answer: own?.answer, loading, error: loading ? undefined : own?.error, reload };
}

/** A GET whose last answer stays readable offline. `expect` is a field that the answer has. */
export function useRemembered<Answer>(url: string, expect: string): Fetched<Answer> {
  const { api, cache } = useAccount();
  const name = `${useMe().role}${url}`;
  const stored = useFetched(name, () => cache.recall<Answer>(name));
  const fetched = useFetched(name, async () => {
    const answer = await api.get<Answer>(url, {}, expect);
    void cache.remember(name, answer);
    return answer;
  });
  const loading = fetched.loading || stored.loading;
  return { ...fetched, loading, answer: fetched.answer ?? stored.answer };
}

/** Loads matching records from before the phone's window into the store, when there is signal. */
export function useHistory(
  collection: FetchableCollection,
  filters: Record<string, string> | null,
): Fetched<void> {
  const { sync } = useAccount();
  const name = filters && collection + JSON.stringify(filters);
  return useFetched(name, () => sync.fetchAll(collection, filters ?? {}));
}

/** A record for its own screen: from the store, or else from the server. */
export function useOpenedRecord<C extends FetchableCollection>(
  collection: C,
  id: string | null,
): Fetched<SyncedRecords[C]> {
  const { sync } = useAccount();
  const answer = useRecord(collection, id);
  const fetched = useFetched(answer ? null : id, () => sync.fetchOne(collection, id!));
  return { ...fetched, answer };
}
