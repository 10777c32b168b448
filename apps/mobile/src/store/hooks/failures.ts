import { Refusal } from '@crm/domain';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { explain } from '@/services/api';
import { showToast } from '@/services/toast';

/** Runs a write from a button. If it fails, a toast says why. Resolves to whether it succeeded. */
export async function attempt(write: () => unknown, action?: string): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    showToast(explain(error, action), 'error');
    return false;
  }
}

/** Puts a refusal's messages beside their fields. False if the form has none of those fields. */
export function showFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): boolean {
  const fields = error instanceof Refusal ? Object.entries(error.body.fields ?? {}) : [];
  const own = fields.filter(([name]) => name in form.getValues());
  own.forEach(([name, message], index) =>
    form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
  );
  return own.length > 0;
}
