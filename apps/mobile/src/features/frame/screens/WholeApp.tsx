import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from '@/components/layout';
import { STAND_IN_URL, withStandIn } from '@/services/api/standIn';
import { appUpdates } from '@/services/appUpdates';
import { serverAddress } from '@/services/serverAddress';
import { thisDevice } from '@/services/thisDevice';
import { Session, SessionContext } from '@/store';
import { SessionRoutes } from '../components/SessionRoutes';

function newSession(): Session {
  return process.env.EXPO_PUBLIC_STAND_IN === '1'
    ? new Session(withStandIn(thisDevice), STAND_IN_URL)
    : new Session(thisDevice, serverAddress.configured);
}

export function WholeApp(): ReactElement {
  const [session] = useState(newSession);
  useEffect(() => void session.start(), [session]);
  useEffect(() => appUpdates.watch(), []);
  return (
    <SessionContext value={session}>
      <AppProviders>
        <SessionRoutes />
      </AppProviders>
    </SessionContext>
  );
}
