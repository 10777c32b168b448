import { isOpenIssue, type Issue } from '@crm/domain';
import type { ReactElement } from 'react';
import { FigureTiles } from '@/components/ui';
import { useMe } from '@/store';

type Props = { issues: readonly Issue[] };

export function IssueFigures({ issues }: Props): ReactElement {
  const me = useMe();
  const open = issues.filter(isOpenIssue);
  const high = open.filter(({ priority }) => priority === 'high');
  const mine = open.filter(({ assigneeId }) => assigneeId === me.id);
  return (
    <FigureTiles
      figures={[
        { label: 'Unresolved', value: open.length, icon: 'alert-circle-outline', tone: 'amber' },
        { label: 'High priority', value: high.length, icon: 'flag-outline', tone: 'red' },
        { label: 'Yours', value: mine.length, icon: 'person-outline' },
      ]}
    />
  );
}
