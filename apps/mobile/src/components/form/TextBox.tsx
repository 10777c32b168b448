import { useState, type ReactElement, type Ref } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import { colors, sizes } from '@/theme';
import { Box, IconButton } from '../ui';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  email: { ...VERBATIM, keyboardType: 'email-address', autoComplete: 'email' },
  url: { ...VERBATIM, keyboardType: 'url' },
  phone: { keyboardType: 'phone-pad' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  whole: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  // iOS has no minus on its number pads.
  signed: { keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation' },
} as const satisfies Record<string, TextInputProps>;

const MULTILINE_HEIGHT = 120;

export type TextBoxOptions = Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'autoFocus' | 'onSubmitEditing' | 'enterKeyHint'
> & {
  kind?: keyof typeof KINDS;
  disabled?: boolean;
};

type Props = TextBoxOptions & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  invalid?: boolean;
  ref?: Ref<TextInput>;
};

export function TextBox({ kind = 'text', label, invalid = false, ...input }: Props): ReactElement {
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <Box className="relative justify-center">
      <PaperInput
        {...KINDS[kind]}
        {...input}
        mode="outlined"
        aria-label={label}
        aria-invalid={invalid}
        error={invalid}
        secureTextEntry={secret && !revealed}
        placeholderTextColor={colors.muted}
        style={input.multiline ? undefined : { height: sizes.control }}
        contentStyle={[
          input.multiline && { minHeight: MULTILINE_HEIGHT, paddingTop: 12, paddingBottom: 12 },
          secret && { paddingRight: sizes.control },
        ]}
      />
      {secret && (
        <Box className="absolute right-0.5">
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setRevealed(!revealed)}
          />
        </Box>
      )}
    </Box>
  );
}
