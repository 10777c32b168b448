import { ISSUE_CATEGORIES } from '@crm/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ChoiceField, TextField } from '@/components/form';
import { AssigneeField, CustomerField, DraftPage, PRIORITY_CHOICES } from '@/features/directory';
import { PhotosField } from '@/features/photos';
import { CATEGORY_LOOKS } from '../constants/labels';
import { useIssueForm, type IssueFormStart } from '../hooks/useIssueForm';

const CATEGORIES = ISSUE_CATEGORIES.map((value) => ({ value, label: CATEGORY_LOOKS[value].label }));

export function IssueForm(start: IssueFormStart): ReactElement {
  const draft = useIssueForm(start);
  const { control } = draft.form;
  const customerId = useWatch({ control, name: 'customerId' });
  const photos = useController({ control, name: 'photoIds' });
  return (
    <DraftPage
      title={start.issue ? 'Edit issue' : 'Log issue'}
      draft={draft}
      saveLabel="Save issue"
      busy={draft.picking.preparing}
    >
      {!start.issue && (
        <CustomerField control={control} name="customerId" disabled={Boolean(start.visitId)} />
      )}
      <ChoiceField control={control} name="category" label="Category" options={CATEGORIES} />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Which part or order, and what went wrong"
        multiline
      />
      <ChoiceField control={control} name="priority" label="Priority" options={PRIORITY_CHOICES} />
      <PhotosField
        ids={photos.field.value}
        picking={draft.picking}
        onRemove={draft.removePhoto}
        error={photos.fieldState.error?.message}
      />
      <AssigneeField control={control} name="assigneeId" customerId={customerId} />
    </DraftPage>
  );
}
