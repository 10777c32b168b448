export type Question = {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type OpenQuestion = Question & { answer: (confirmed: boolean) => void };

let open: OpenQuestion | null = null;
const listeners = new Set<() => void>();

function show(question: OpenQuestion | null): void {
  open = question;
  listeners.forEach((listener) => listener());
}

/** Asks the user and resolves to their answer. A newer question declines the one before it. */
export function confirm(question: Question): Promise<boolean> {
  open?.answer(false);
  return new Promise((resolve) => {
    show({
      ...question,
      answer: (confirmed) => {
        show(null);
        resolve(confirmed);
      },
    });
  });
}

export function openQuestion(): OpenQuestion | null {
  return open;
}

export function watchQuestions(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
