import { useState, type ReactElement } from 'react';
import { copyQuietly } from '@/services/clipboard';
import { AppText } from './AppText';
import { Button } from './Button';
import { Box } from './elements/elements';

type Props = {
  text: string;
  /** Large and spaced, for a code that is read out. */
  code?: boolean;
};

/** Text with a Copy button. The button itself tells the result, since a sheet hides toasts. */
export function CopyLine({ text, code = false }: Props): ReactElement {
  const [tried, setTried] = useState<{ text: string; label: string } | null>(null);
  const label = tried?.text === text ? tried.label : 'Copy';
  const copy = (): void =>
    void copyQuietly(text).then((copied) =>
      setTried({ text, label: copied ? 'Copied' : 'Not copied' }),
    );
  return (
    <Box className="flex-row items-center gap-2">
      <AppText
        selectable
        variant={code ? 'title' : 'body'}
        className={`flex-1 ${code ? 'tracking-widest' : ''}`}
      >
        {text}
      </AppText>
      <Button
        variant="text"
        icon="copy-outline"
        label={label}
        spokenLabel={`${label} ${text}`}
        onPress={copy}
      />
    </Box>
  );
}
