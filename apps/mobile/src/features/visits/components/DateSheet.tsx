import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui';
import { DateChoice, type DateChoiceProps } from './DateChoice';

type Props = DateChoiceProps & { title: string; onClose: () => void };

export function DateSheet({ title, onClose, ...choice }: Props): ReactElement {
  return (
    <Sheet visible title={title} onClose={onClose}>
      <DateChoice {...choice} />
    </Sheet>
  );
}
