import type { ReactElement } from 'react';
import { confirm, Notice } from '@/components/ui';

type Props = { draft: { restored: boolean; discard(): void } };

export function RestoredDraft({ draft }: Props): ReactElement | null {
  if (!draft.restored) return null;
  const discard = async (): Promise<void> => {
    const question = { title: 'Discard what you typed?', confirmLabel: 'Discard' };
    if (await confirm({ ...question, destructive: true })) draft.discard();
  };
  return (
    <Notice
      message="What you typed earlier has been kept."
      action={{ label: 'Start over', onPress: () => void discard() }}
    />
  );
}
