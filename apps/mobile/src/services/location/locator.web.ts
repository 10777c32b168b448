import { showToast } from '../toast';
import { FIX_WAIT_MS, type FixResult, type Locator } from './types';

const PERMISSIONS = { granted: 'granted', prompt: 'not_granted', denied: 'blocked' } as const;
const FAILURES = { 1: 'denied', 2: 'device_error', 3: 'no_fix_in_time' } as const;
const ANSWER_KEPT_MS = 1000;

function measure(): Promise<FixResult> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude: lat, longitude: lng, accuracy: accuracyM } }) =>
        // With a maximum age of 0 the position is new, whatever clock the browser stamped it by.
        resolve({ lat, lng, accuracyM, mocked: false, takenAt: Date.now() }),
      ({ code }) => resolve(FAILURES[code as keyof typeof FAILURES]),
      { maximumAge: 0, enableHighAccuracy: true, timeout: FIX_WAIT_MS },
    ),
  );
}

/** A browser prompts by measuring, and some would prompt again for a second measurement. */
let prompted: { result: FixResult; at: number } | null = null;

export const locator: Locator = {
  servicesOn: async () => window.isSecureContext && 'geolocation' in navigator,
  permission: async () =>
    PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state],
  async ask() {
    const result = await measure();
    prompted = { result, at: Date.now() };
    return result === 'denied' ? 'not_granted' : 'granted';
  },
  sources: [
    async (): ReturnType<typeof measure> => {
      const answer = prompted;
      prompted = null;
      return answer && Date.now() - answer.at < ANSWER_KEPT_MS ? answer.result : measure();
    },
  ],
  lastKnown: async () => null,
  settingsLabel: 'How to allow it in settings',
  // A page cannot open the browser's settings.
  async openSettings() {
    const steps = window.isSecureContext
      ? 'Tap the icon beside the web address, open the site’s settings and allow Location.'
      : 'Browsers give a location only to https addresses. Ask your manager for one.';
    showToast(steps, 'info');
  },
};
