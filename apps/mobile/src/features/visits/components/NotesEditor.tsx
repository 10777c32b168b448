import { characterCount, LIMITS } from '@crm/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { colors, fontFamily, radius, typeScale } from '@/theme';
import { useNotesText } from '../hooks/useNotesText';
import { NotesStatusLine } from './NotesStatusLine';

const COUNT_FROM = LIMITS.notes - 2000;
const MIN_HEIGHT = 120;
/** The box must fit between the header and a keyboard; longer text scrolls within it. */
const SHARE_OF_SCREEN = 0.2;

// Plain styles rather than classes, which would be worked out again at each keystroke.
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

export const NotesEditor = memo(function NotesEditor({ visitId, stored }: Props): ReactElement {
  const { text, behind, ...handlers } = useNotesText(visitId, stored);
  const height = Math.max(MIN_HEIGHT, useWindowDimensions().height * SHARE_OF_SCREEN);
  const count = text.length < COUNT_FROM ? 0 : characterCount(text);
  return (
    <>
      <TextInput
        {...handlers}
        multiline
        aria-label="Notes"
        value={text}
        placeholder="Who did you see? What do they need?"
        placeholderTextColor={colors.muted}
        style={[styles.box, { height }]}
      />
      <NotesStatusLine
        visitId={visitId}
        empty={text === ''}
        behind={behind}
        room={count < COUNT_FROM ? null : LIMITS.notes - count}
      />
    </>
  );
});
