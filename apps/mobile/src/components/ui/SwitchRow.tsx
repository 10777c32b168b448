import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppText } from './AppText';
import { Box } from './elements/elements';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ label, hint, value, onChange, disabled }: Props): ReactElement {
  return (
    <Box className="flex-row items-center gap-3">
      {/* The words are a larger target for the same switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="min-h-control flex-1 justify-center"
      >
        <AppText variant="strong">{label}</AppText>
        {hint ? (
          <AppText variant="detail" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={disabled} />
    </Box>
  );
}
