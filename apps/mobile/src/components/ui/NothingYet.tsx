import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Box } from './elements/elements';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { TextLink } from './TextLink';

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
  /** A single card, for a section among others. */
  compact?: boolean;
};

export function NothingYet({ icon, title, hint, action, compact = false }: Props): ReactElement {
  if (compact) {
    return (
      <Card className="min-h-14 flex-row flex-wrap content-center items-center gap-x-3 px-4 py-1.5">
        <Icon name={icon} />
        <Box className="grow basis-24 py-1.5">
          <AppText variant="detail" tone="grey">
            {title}
          </AppText>
          {hint ? (
            <AppText variant="detail" tone="muted">
              {hint}
            </AppText>
          ) : null}
        </Box>
        {action && <TextLink {...action} />}
      </Card>
    );
  }
  return (
    <Box className="items-center gap-2 py-8">
      <IconDisc icon={icon} size={64} />
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {hint ? (
        <AppText variant="detail" tone="muted" className="max-w-xs text-center">
          {hint}
        </AppText>
      ) : null}
      {action && (
        <Box className="mt-2 w-full max-w-xs">
          <Button {...action} />
        </Box>
      )}
    </Box>
  );
}
