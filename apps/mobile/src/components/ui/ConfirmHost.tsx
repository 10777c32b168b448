import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, Modal, Platform, ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';
import { FullWindowOverlay } from 'react-native-screens';
import { radius, sizes } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { openQuestion, watchQuestions } from './confirm';
import { Box } from './elements/elements';

export function ConfirmHost(): ReactElement | null {
  const question = useSyncExternalStore(watchQuestions, openQuestion);
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  const decline = (): void => answer(false);
  const dialog = (
    <Dialog
      visible
      onDismiss={decline}
      style={{
        borderRadius: radius.sheet,
        width: '88%',
        maxWidth: sizes.narrow,
        maxHeight: '90%',
        alignSelf: 'center',
      }}
    >
      <ScrollView contentContainerClassName="gap-2 px-6 pb-6">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {message ? <AppText tone="grey">{message}</AppText> : null}
        <Box className="mt-3 gap-2">
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={decline} />
        </Box>
      </ScrollView>
    </Dialog>
  );

  // iOS shows no second Modal while a sheet or the menu is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={decline}
    >
      {dialog}
    </Modal>
  );
}
