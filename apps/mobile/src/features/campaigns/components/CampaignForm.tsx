import { commands, type Campaign } from '@crm/domain';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceField, DateTimeField, TextField } from '@/components/form';
import { goBack } from '@/components/layout';
import { DraftPage } from '@/features/directory';
import { showToast } from '@/services/toast';
import { useDraftForm } from '@/store';
import { TARGET_LABELS } from '../constants/labels';
import { useImageUpload } from '../hooks/useImageUpload';
import { ImageField } from './ImageField';

export type CampaignValues = Pick<
  Campaign,
  'title' | 'body' | 'imageId' | 'startDate' | 'endDate' | 'target'
>;

const TARGETS = Object.entries(TARGET_LABELS).map(([value, label]) => ({ value, label }));

type Props = {
  title: string;
  /** Names the draft. */
  name: string;
  initial: CampaignValues;
  save: (values: CampaignValues, changed: Partial<CampaignValues>) => Promise<void>;
  /** Completes "… needs a connection". */
  action: string;
  children?: ReactNode;
};

export function CampaignForm({ title, children, ...options }: Props): ReactElement {
  const { schema } = commands.addCampaign;
  const draft = useDraftForm({ ...options, schema, onSaved: goBack });
  const { control } = draft.form;
  const { field: image, fieldState } = useController({ control, name: 'imageId' });
  const upload = useImageUpload(image.onChange);
  const save = async (): Promise<void> =>
    upload.uploading ? showToast('The image is still uploading', 'info') : draft.submit();
  return (
    <DraftPage title={title} draft={draft} onSave={save}>
      <TextField control={control} name="title" label="Title" />
      <TextField
        control={control}
        name="body"
        label="Text"
        hint="A share adds a greeting above it and the sender’s name below."
        multiline
      />
      <ChoiceField control={control} name="target" label="For" options={TARGETS} />
      <DateTimeField control={control} name="startDate" label="Start date" mode="date" />
      <DateTimeField control={control} name="endDate" label="End date" mode="date" />
      <ImageField
        imageId={image.value}
        error={fieldState.error?.message}
        upload={upload}
        onRemove={() => image.onChange(null)}
      />
      {children}
    </DraftPage>
  );
}
