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
  children: ReactNode;
};

/** A form's page: its fields under the notice of a kept draft, and Save at the bottom. */
export function DraftPage<Values extends FieldValues>({
  title,
  draft,
  onSave = draft.submit,
  children,
}: Props<Values>): ReactElement {
  const saving = draft.form.formState.isSubmitting;
  return (
    <Page
      title={title}
      footer={<Button label="Save" loading={saving} onPress={() => void onSave()} />}
    >
      <RestoredDraft draft={draft} />
      {children}
    </Page>
  );
}
