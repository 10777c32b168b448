import { measure } from './measure';
import { askForLocation, readLocationPermission } from './permission';
import type { FixResult } from './types';
import { within } from './within';

const PROMPT_WAIT_MS = 15_000;
/** After an answer later than this, the phone may no longer be where the rep checked in. */
const LATEST_ANSWER_MS = 60_000;

/**
 * Finds where the phone is, prompting for permission if that is due. `report` is called once, or
 * twice where a slow answer to the prompt follows "prompt_unanswered". Never rejects.
 */
export async function locate(
  notBefore: number,
  report: (result: FixResult) => void,
): Promise<void> {
  const started = Date.now();
  let permission = await readLocationPermission();
  if (permission === 'will_ask') {
    const answer = askForLocation();
    const slow = (await within(PROMPT_WAIT_MS, answer, null)) === null;
    if (slow) report('prompt_unanswered');
    permission = await answer;
    if (Date.now() - started > LATEST_ANSWER_MS) return slow ? undefined : report('no_fix_in_time');
  }
  report(permission === 'granted' ? await measure(notBefore) : permission);
}
