import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Box } from './elements/elements';
import { Icon } from './Icon';

type Props = {
  steps: readonly { label: string; detail?: string }[];
  /** The index of the last step reached. */
  current: number;
};

export function Stepper({ steps, current }: Props): ReactElement {
  const track = (toStep: number): string => {
    if (toStep === 0 || toStep === steps.length) return 'h-0.5 flex-1';
    return `h-0.5 flex-1 ${toStep <= current ? 'bg-brand' : 'bg-line'}`;
  };
  return (
    <Box
      accessible
      role="group"
      aria-label={`Step ${current + 1} of ${steps.length}: ${steps[current]?.label ?? ''}`}
      className="flex-row"
    >
      {steps.map(({ label, detail }, index) => (
        <Box key={label} className="flex-1 items-center">
          <Box className="mb-1 w-full flex-row items-center">
            <Box className={track(index)} />
            <Box
              className={`h-6 w-6 items-center justify-center rounded-full ${index <= current ? 'bg-brand' : 'bg-line'}`}
            >
              {index <= current && <Icon name="checkmark" size={16} tone="white" />}
            </Box>
            <Box className={track(index + 1)} />
          </Box>
          <AppText
            variant="caption"
            tone={index <= current ? 'brand' : 'muted'}
            className="text-center"
          >
            {label}
          </AppText>
          {detail ? (
            <AppText variant="caption" tone="muted" className="text-center">
              {detail}
            </AppText>
          ) : null}
        </Box>
      ))}
    </Box>
  );
}
