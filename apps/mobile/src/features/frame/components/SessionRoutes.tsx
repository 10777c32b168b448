import type { ReactElement } from 'react';
import { StackedScreens } from '@/components/layout';
import { useSessionState } from '@/store';

/** Opens the routes that fit whoever is signed in. */
export function SessionRoutes(): ReactElement | null {
  const { phase } = useSessionState();
  if (phase === 'starting') return null;
  const signedOut = phase === 'signed_out';
  return (
    <StackedScreens
      guards={{
        '(app)': phase === 'ready',
        join: phase === 'joining',
        'sign-in': signedOut,
        'sign-up': signedOut,
        'reset-password': signedOut,
      }}
    />
  );
}
