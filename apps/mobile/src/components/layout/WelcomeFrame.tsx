import type { ReactElement, ReactNode } from 'react';
import { Image } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme';
import { AppText, Box } from '../ui';
import { KeyboardAwareScrollView } from './keyboardAware';

// Keeps the next field or the button in view below the one being typed in.
const ROOM_BELOW_FIELD = 96;

type Props = { title: string; subtitle?: string; children: ReactNode };

/** The frame of the pages before Today: signing in, signing up and joining a dealership. */
export function WelcomeFrame({ title, subtitle, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Box className="relative flex-1 overflow-hidden bg-brand" style={{ paddingTop: insets.top }}>
      <Box className="absolute -left-12 -top-16 h-44 w-44 rounded-full bg-white/10" />
      <Box className="absolute -right-10 top-40 h-32 w-32 rounded-full bg-white/10" />
      <KeyboardAwareScrollView
        bottomOffset={ROOM_BELOW_FIELD}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Box className="items-center gap-1 px-gutter pb-6 pt-10">
          <Box
            aria-hidden
            className="mb-2 h-16 w-16 items-center justify-center rounded-card bg-white/15"
          >
            <Image source={require('../../../assets/logo.png')} style={{ width: 40, height: 40 }} />
          </Box>
          <AppText variant="title" tone="white" className="text-center">
            Wholesale Parts CRM
          </AppText>
          <AppText tone="white" className="text-center">
            Every shop visit, signal or not
          </AppText>
        </Box>
        <Box
          className="grow rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom + sizes.gutter }}
        >
          <Box className="w-full max-w-narrow gap-4 self-center px-6 pt-7">
            <Box className="gap-1">
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle ? <AppText tone="muted">{subtitle}</AppText> : null}
            </Box>
            {children}
          </Box>
        </Box>
      </KeyboardAwareScrollView>
    </Box>
  );
}
