import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { HeldTextInput } from '@/components/ui';
import { colors, fontFamily, radius, typeScale } from '@/theme';
import { useNotesText } from '../hooks/useNotesText';
import { NotesStatusLine } from './NotesStatusLine';

const MIN_HEIGHT = 120;
/** The box must fit between the header and a keyboard; longer text scrolls within it. */
const SHARE_OF_SCREEN = 0.2;

const styles = StyleSheet.create({
  box: {
    ...typeScale.body,
    fontFamily: fontFamily('regular'),
    color: colors.ink,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    outlineColor: colors.brand,
    borderWidth: 1,
    borderRadius: radius.control,
    padding: 12,
    textAlignVertical: 'top',
  },
});

type Props = { visitId: string; stored: string };

export function NotesEditor({ visitId, stored }: Props): ReactElement {
  const { behind, ...input } = useNotesText(visitId, stored);
  const height = Math.max(MIN_HEIGHT, useWindowDimensions().height * SHARE_OF_SCREEN);
  return (
    <>
      <HeldTextInput
        {...input}
        multiline
        aria-label="Notes"
        placeholder="Who did you see? What do they need?"
        placeholderTextColor={colors.muted}
        style={[styles.box, { height }]}
      />
      <NotesStatusLine visitId={visitId} held={input.held} behind={behind} />
    </>
  );
}
