import type { ReactElement } from 'react';
import { ImportScreen } from '@/features/imports';

export default function ImportSales(): ReactElement {
  return <ImportScreen kind="sales" />;
}
