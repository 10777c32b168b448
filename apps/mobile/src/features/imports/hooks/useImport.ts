import { IMPORT_MAX_BYTES, type ImportResult } from '@crm/domain';
import { useState } from 'react';
import { explain, Trouble } from '@/services/api';
import { pickFile, type PickedFile } from '@/services/pickFile';
import { showToast } from '@/services/toast';
import { attempt, useAccount } from '@/store';

export type ImportStep =
  | { name: 'choosing' }
  /** `sent` runs from 0 to 1, after which the server is at work. */
  | { name: 'sending'; fileName: string; sent: number }
  | { name: 'failed'; fileName: string; message: string }
  | { name: 'done'; fileName: string; result: ImportResult };

const TOO_LARGE = `The file can be at most ${IMPORT_MAX_BYTES / 1_000_000} MB`;

export function useImport(url: string): { step: ImportStep; chooseFile: () => void } {
  const account = useAccount();
  const [step, setStep] = useState<ImportStep>({ name: 'choosing' });

  async function send({ name: fileName, size, content }: PickedFile): Promise<void> {
    if (size > IMPORT_MAX_BYTES) return setStep({ name: 'failed', fileName, message: TOO_LARGE });
    setStep({ name: 'sending', fileName, sent: 0 });
    try {
      const result = await account.api.upload<ImportResult>(url, content, {
        expect: 'imported',
        // Progress events are throttled, so the last may come after the reply.
        onProgress: ({ progress: sent = 0 }) =>
          setStep((last) => (last.name === 'sending' ? { ...last, sent } : last)),
      });
      setStep({ name: 'done', fileName, result });
      account.sync.soon();
    } catch (error) {
      const message = explain(error, 'Importing');
      if (!(error instanceof Trouble)) return setStep({ name: 'failed', fileName, message });
      showToast(message, 'error');
      const advice = 'Choose it again to retry. Importing a file twice does no harm.';
      setStep({ name: 'failed', fileName, message: advice });
    }
  }

  async function chooseAndSend(): Promise<void> {
    const file = await pickFile();
    if (file) await send(file);
  }

  return { step, chooseFile: () => void attempt(chooseAndSend) };
}
