import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WelcomeFrame } from '@/components/layout';
import { AppText } from '@/components/ui';
import { useSession } from '@/store';
import { InviteForm } from '../components/InviteForm';
import { NewDealershipForm } from '../components/NewDealershipForm';
import { OtherWay } from '../components/OtherWay';

export function JoinScreen(): ReactElement {
  const session = useSession();
  return (
    <WelcomeFrame title="Join or create a dealership">
      <InviteForm />
      <View className="flex-row items-center gap-3 py-1">
        <View className="h-px flex-1 bg-line" />
        <AppText variant="label" tone="muted">
          or start a new one
        </AppText>
        <View className="h-px flex-1 bg-line" />
      </View>
      <NewDealershipForm />
      <OtherWay question="Wrong account?" label="Sign out" onPress={() => void session.signOut()} />
    </WelcomeFrame>
  );
}
