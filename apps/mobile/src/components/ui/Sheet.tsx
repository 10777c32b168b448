import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme';
import { AppText } from './AppText';
import { Box } from './elements/elements';
import { IconButton } from './IconButton';
import { Panel } from './Panel';

type Props = {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Off for a body that scrolls by itself; the sheet then takes its full height. */
  scroll?: boolean;
};

export function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
  scroll = true,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Panel label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + sizes.header }}
      >
        <Box
          className={`w-full max-w-narrow shrink self-center rounded-t-sheet bg-surface ${scroll ? '' : 'grow'}`}
          style={{ paddingBottom: insets.bottom }}
        >
          <Box className="flex-row items-center py-2 pl-gutter pr-2">
            <AppText role="heading" variant="heading" className="flex-1">
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Box>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-gutter pb-gutter"
            >
              {children}
            </ScrollView>
          ) : (
            <Box className="flex-1">{children}</Box>
          )}
          {footer ? <Box className="gap-2 px-gutter pb-4">{footer}</Box> : null}
        </Box>
      </KeyboardAvoidingView>
    </Panel>
  );
}
