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
  repeats?: boolean;
};

export function IconButton({ icon, label, tone = 'grey', ...press }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      {...press}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-50 ${press.disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}
