import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppText, Icon, Tappable, type IconName } from '../ui';

type Props = {
  label: string;
  /** The current choice in words, if there is one. */
  chosen?: string;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** Looks like a text box and opens a picker. */
export function PickerButton({
  label,
  chosen,
  placeholder = 'Choose',
  icon = 'chevron-down',
  invalid,
  disabled,
  onPress,
}: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={`${label}: ${chosen ?? placeholder}`}
      disabled={disabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`min-h-control flex-row items-center gap-2 rounded-control border px-4 py-2 active:opacity-60 ${invalid ? 'border-red-ink' : 'border-outline'} ${disabled ? 'bg-page' : 'bg-surface'}`}
    >
      <AppText tone={chosen ? 'ink' : 'muted'} numberOfLines={2} className="flex-1">
        {chosen ?? placeholder}
      </AppText>
      {!disabled && <Icon name={icon} />}
    </Tappable>
  );
}
