import type { ReactElement } from 'react';
import { VisitPage } from '../components/VisitPage';
import { useRoutedVisit } from '../hooks/useRoutedVisit';

export function VisitScreen(): ReactElement {
  const [id, open] = useRoutedVisit('id');
  return <VisitPage key={id} id={id} onOpen={open} />;
}
