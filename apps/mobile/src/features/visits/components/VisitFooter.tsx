import type { Visit } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardIsUp } from '@/components/layout';
import { Box, Button, Prepared, TextLink } from '@/components/ui';
import { useAccount } from '@/store';
import { checkIn } from '../visiting';
import { CheckInButton } from './CheckInButton';
import { CheckOutBar } from './CheckOutBar';
import { CloseVisitSheet } from './CloseVisitSheet';
import { OnwardBar } from './OnwardBar';

type Props = { visit: Visit };

/** The rep's main buttons. While a keyboard is up they give their room to the text. */
export function RepFooter({
  visit,
  onOpen,
}: Props & { onOpen: (id: string) => void }): ReactElement {
  const account = useAccount();
  const { status } = visit;
  const typing = useKeyboardIsUp();
  return (
    <>
      {typing && (
        <Box className="-my-3 items-end">
          <TextLink label="Done typing" onPress={() => Keyboard.dismiss()} />
        </Box>
      )}
      <Box style={{ display: typing ? 'none' : 'flex' }}>
        {status === 'planned' && (
          <CheckInButton
            label="Check in"
            isStarted={(open) => open.id === visit.id}
            start={() => checkIn(account, visit.id)}
          />
        )}
        {status === 'in_progress' && <CheckOutBar visit={visit} />}
        {status !== 'planned' && (
          <Prepared shown={status !== 'in_progress'} className="-m-1 p-1">
            <OnwardBar visit={visit} onOpen={onOpen} />
          </Prepared>
        )}
      </Box>
    </>
  );
}

/** How a manager ends a visit that its rep left in progress. */
export function ManagerFooter({ visit }: Props): ReactElement {
  const [closing, setClosing] = useState(false);
  return (
    <>
      <Button large variant="secondary" label="Close this visit" onPress={() => setClosing(true)} />
      {closing && (
        <CloseVisitSheet
          visit={visit}
          title="Close this visit"
          message="Choose its outcome. The visit will show that you closed it."
          onClose={() => setClosing(false)}
        />
      )}
    </>
  );
}
