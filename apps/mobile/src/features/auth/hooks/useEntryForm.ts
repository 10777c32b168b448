import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { explain } from '@/services/api';
import { showFieldErrors } from '@/store';

export interface EntryForm<Values extends FieldValues> {
  control: Control<Values>;
  submit(): void;
  submitting: boolean;
  /** A failure that belongs to no one field. */
  failure: string | null;
}

/** A form that needs the server's answer. `action` completes "… needs a connection". */
export function useEntryForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  initial: Values,
  action: string,
  send: (values: Values) => Promise<void>,
): EntryForm<Values> {
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<Values>,
  });
  const [failure, setFailure] = useState<string | null>(null);
  const submitting = form.formState.isSubmitting;
  const sendValid = form.handleSubmit(async (values) => {
    setFailure(null);
    await send(values).catch((error: unknown) => {
      if (!showFieldErrors(form, error)) setFailure(explain(error, action));
    });
  });
  const submit = (): void => void (submitting || sendValid());
  return { control: form.control, submit, submitting, failure };
}
