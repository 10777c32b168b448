import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from '@/components/layout';
import { serverAddress } from '@/services/serverAddress';
import { thisDevice } from '@/services/thisDevice';
import { Session, SessionContext } from '@/store';
import { SessionRoutes } from '../components/SessionRoutes';

export function WholeApp(): ReactElement {
  const [session] = useState(() => new Session(thisDevice, serverAddress.configured));
  useEffect(() => void session.start(), [session]);
  return (
    <SessionContext value={session}>
      <AppProviders>
        <SessionRoutes />
      </AppProviders>
    </SessionContext>
  );
}
