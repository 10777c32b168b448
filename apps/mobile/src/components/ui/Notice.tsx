import type { ReactElement } from 'react';
import type { ToastKind } from '@/services/toast';
import { tones, type Tone } from '@/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Box } from './elements/elements';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';

const KINDS: Record<ToastKind, { tone: Tone; icon: IconName }> = {
  success: { tone: 'green', icon: 'checkmark-circle' },
  info: { tone: 'blue', icon: 'information-circle' },
  warning: { tone: 'amber', icon: 'warning' },
  error: { tone: 'red', icon: 'alert-circle' },
};

type Props = { kind?: ToastKind; title?: string; message: string; action?: Action };

export function Notice({ kind = 'info', title, message, action }: Props): ReactElement {
  const { tone, icon } = KINDS[kind];
  return (
    <Box
      role={kind === 'error' || kind === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      className="flex-row gap-2.5 rounded-control border p-3"
      style={{ backgroundColor: tones[tone].tint, borderColor: tones[tone].solid }}
    >
      <Icon name={icon} tone={tone} />
      <Box className="flex-1">
        {title ? (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="detail">{message}</AppText>
        {action && (
          <Box className="-mb-3 items-start">
            <TextLink {...action} tone="blue" />
          </Box>
        )}
      </Box>
    </Box>
  );
}
