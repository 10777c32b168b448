import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Page } from '@/components/layout';
import { Button } from '@/components/ui';
import type { DraftForm } from '@/store';
import { RestoredDraft } from './RestoredDraft';

type Props<Values extends FieldValues> = {
  title: string;
  draft: DraftForm<Values>;
  /** In place of `draft.submit`, for a form that asks a question first. */
  onSave?: () => Promise<void>;
  saveLabel?: string;
  /** Something other than saving keeps the form from being saved. */
  busy?: boolean;
  children: ReactNode;
};

/** A form's page: its fields under the notice of a kept draft, and Save at the bottom. */
export function DraftPage<Values extends FieldValues>({
  title,
  draft,
  onSave,
  saveLabel = 'Save',
  busy = false,
  children,
}: Props<Values>): ReactElement {
  const save = onSave ?? draft.submit;
  return (
    <Page
      title={title}
      footer={
        <Button label={saveLabel} loading={busy || draft.saving} onPress={() => void save()} />
      }
    >
      <RestoredDraft draft={draft} />
      {children}
    </Page>
  );
}
