import type { ReactElement } from 'react';
import type { TextTone } from './AppText';
import { Tappable } from './elements/elements';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: TextTone;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, tone = 'grey', disabled }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}
