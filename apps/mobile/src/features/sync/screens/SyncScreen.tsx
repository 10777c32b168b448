import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout';
import { Box, Button, LongList, NothingYet, Section } from '@/components/ui';
import { useAccount } from '@/store';
import { NotSentCard } from '../components/NotSentCard';
import { SyncOverview } from '../components/SyncOverview';
import { WaitingRow } from '../components/WaitingRow';
import { useQueueView } from '../hooks/useQueueView';

export function SyncScreen(): ReactElement {
  const { sync } = useAccount();
  const { waiting, stuck, notSent } = useQueueView();
  const [syncing, setSyncing] = useState(false);
  const syncNow = (): void => {
    setSyncing(true);
    void sync.now().then(() => setSyncing(false));
  };
  const header = (
    <Box className="gap-4">
      <SyncOverview />
      {notSent.length > 0 && (
        <Section title="Not sent">
          {notSent.map(([group, writes]) => (
            <NotSentCard key={group} group={group} writes={writes} />
          ))}
        </Section>
      )}
      <Section title="Waiting to be sent" />
    </Box>
  );
  return (
    <Page
      title="Sync"
      scroll={false}
      footer={<Button large label="Sync now" icon="sync" loading={syncing} onPress={syncNow} />}
    >
      <LongList
        header={header}
        items={waiting}
        keyOf={(write) => write.id}
        renderItem={(write) => <WaitingRow write={write} stuck={stuck.includes(write)} />}
        empty={<NothingYet compact icon="checkmark-circle-outline" title="Nothing is waiting" />}
      />
    </Page>
  );
}
