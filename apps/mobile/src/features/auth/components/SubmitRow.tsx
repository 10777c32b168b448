import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';

type Props = {
  label: string;
  form: { submit(): void; submitting: boolean; failure: string | null };
};

export function SubmitRow({ label, form }: Props): ReactElement {
  return (
    <>
      {form.failure ? <Notice kind="error" message={form.failure} /> : null}
      <Button label={label} onPress={form.submit} loading={form.submitting} />
    </>
  );
}
