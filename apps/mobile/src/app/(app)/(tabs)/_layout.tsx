import type { ReactElement } from 'react';
import { MainTabs } from '@/components/layout';
import { OpenVisitBar } from '@/features/visits';

export default function TabsLayout(): ReactElement {
  return <MainTabs above={<OpenVisitBar />} />;
}
