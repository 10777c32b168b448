import type { ReactElement } from 'react';
import { ImportScreen } from '@/features/imports';

export default function ImportCustomers(): ReactElement {
  return <ImportScreen kind="customers" />;
}
