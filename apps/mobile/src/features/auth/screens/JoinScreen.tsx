import type { ReactElement } from 'react';
import { WelcomeFrame } from '@/components/layout';
import { AppText, Box } from '@/components/ui';
import { useSession } from '@/store';
import { InviteForm } from '../components/InviteForm';
import { NewDealershipForm } from '../components/NewDealershipForm';
import { OtherWay } from '../components/OtherWay';

export function JoinScreen(): ReactElement {
  const session = useSession();
  return (
    <WelcomeFrame title="Join or create a dealership">
      <InviteForm />
      <Box className="flex-row items-center gap-3 py-1">
        <Box className="h-px flex-1 bg-line" />
        <AppText variant="label" tone="muted">
          or start a new one
        </AppText>
        <Box className="h-px flex-1 bg-line" />
      </Box>
      <NewDealershipForm />
      <OtherWay question="Wrong account?" label="Sign out" onPress={() => void session.signOut()} />
    </WelcomeFrame>
  );
}
