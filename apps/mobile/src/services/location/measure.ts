import { PIN_ACCURACY_M } from '@crm/domain';
import { locator } from './locator';
import { FIX_WAIT_MS, type Fix, type FixResult } from './types';
import { within } from './within';

const OLDEST_FIX_MS = 60_000;
const RETRY_MS = 1000;
const LAST_KNOWN_WAIT_MS = 500;
/** A timer may run this late. Any later, the phone was asleep and may have moved. */
const GRACE_MS = 2000;

const vagueness = (fix: Fix): number => fix.accuracyM ?? Number.MAX_VALUE;

/** The best fix to be had within the wait that was taken after `notBefore`, or why there is none. */
export async function measure(notBefore: number): Promise<FixResult> {
  const deadline = Date.now() + FIX_WAIT_MS;
  const isUsable = ({ takenAt }: Fix): boolean => {
    const now = Date.now();
    return now <= deadline + GRACE_MS && takenAt >= Math.max(notBefore, now - OLDEST_FIX_MS);
  };
  const results: FixResult[] = [];
  let waiting = true;

  /** Resolves to whether this source has given a fix that needs no bettering. */
  async function listenTo(source: () => Promise<FixResult>): Promise<boolean> {
    while (waiting) {
      const result = await source().catch(() => 'device_error' as const);
      if (typeof result === 'string' || isUsable(result)) {
        results.push(result);
        return typeof result !== 'string' && vagueness(result) <= PIN_ACCURACY_M;
      }
      // Phones often answer first with a position that they remember.
      await new Promise((resume) => setTimeout(resume, RETRY_MS));
    }
    return false;
  }

  const enough = new Promise<void>((resolve) => {
    const listening = locator.sources.map(async (source) => (await listenTo(source)) && resolve());
    void Promise.all(listening).then(() => resolve());
  });
  await within(FIX_WAIT_MS, enough, undefined);
  waiting = false;

  const fixes = results.filter((result) => typeof result !== 'string');
  const [best] = fixes.sort((a, b) => vagueness(a) - vagueness(b));
  if (best) return best;
  const remembered = await within(LAST_KNOWN_WAIT_MS, locator.lastKnown(), null).catch(() => null);
  if (remembered && isUsable(remembered)) return remembered;
  return (results.length === locator.sources.length && results[0]) || 'no_fix_in_time';
}
