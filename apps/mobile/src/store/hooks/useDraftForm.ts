import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { attempt, showFieldErrors } from './failures';
import { useAccount } from './session';

interface DraftFormOptions<Values> {
  /** Names the draft, such as `customer/new` or `customer/<id>`. */
  name: string;
  initial: Values;
  /** Checks the fields as they are. The command's own refusals land beside their fields too. */
  schema?: AnyObjectSchema;
  /**
   * Submits the form; `changed` holds only the fields that the user changed. Resolving to false
   * (the write could not be stored) keeps the draft.
   */
  save(values: Values, changed: Partial<Values>): Promise<boolean | void>;
  onSaved?(): void;
  /** Completes "… needs a connection", for a form that does. */
  action?: string;
}

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit(): Promise<void>;
  saving: boolean;
  /** The form opened with text left from an earlier time. */
  restored: boolean;
  /** Drops the draft and returns the form to its initial values. */
  discard(): void;
}

function changedFrom<Values extends FieldValues>(initial: Values, values: Values): Partial<Values> {
  const differs = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(initial[name]);
  return Object.fromEntries(Object.entries(values).filter(differs)) as Partial<Values>;
}

/** A form that keeps what is typed, through Back and through a kill, until it is saved. */
export function useDraftForm<Values extends FieldValues>(
  options: DraftFormOptions<Values>,
): DraftForm<Values> {
  const { schema, save, onSaved, action } = options;
  const { drafts } = useAccount();
  const name = `form/${options.name}`;
  const [initial] = useState(options.initial);
  const [restored, setRestored] = useState(() => drafts.get(name) !== undefined);
  const form = useForm<Values>({
    defaultValues: { ...initial, ...drafts.get<Partial<Values>>(name) } as DefaultValues<Values>,
    resolver: schema && (yupResolver(schema, undefined, { raw: true }) as Resolver<Values>),
  });
  const submitting = useRef(false);

  useEffect(() => {
    // Only changed fields are kept, so a draft never undoes what someone else changed meanwhile.
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const changed = changedFrom(initial, values);
        if (Object.keys(changed).length > 0) drafts.set(name, changed);
        else void drafts.clear(name);
      },
    });
    return () => {
      unsubscribe();
      void drafts.flush();
    };
  }, [drafts, form, initial, name]);

  const discard = (): void => {
    form.reset(initial);
    setRestored(false);
    void drafts.clear(name);
  };

  const saveValid = async (values: Values): Promise<void> => {
    try {
      const changed = changedFrom(initial, values);
      const stored = await save(values, changed);
      onSaved?.();
      // The form's values are spent: a second tap before it closes must not save them again.
      discard();
      if (stored === false) drafts.set(name, changed);
    } catch (error) {
      if (!showFieldErrors(form, error)) throw error;
    }
  };

  const submit = async (): Promise<void> => {
    if (submitting.current) return;
    submitting.current = true;
    await attempt(form.handleSubmit(saveValid), action);
    submitting.current = false;
  };

  return { form, submit, saving: form.formState.isSubmitting, restored, discard };
}
