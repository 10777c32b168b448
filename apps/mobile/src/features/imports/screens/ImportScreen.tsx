import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout';
import { Button, LongList, Notice } from '@/components/ui';
import { useRecords } from '@/store';
import { FileGuide } from '../components/FileGuide';
import { ImportProgress } from '../components/ImportProgress';
import { ImportSummary } from '../components/ImportSummary';
import { RejectedRowCard } from '../components/RejectedRowCard';
import { IMPORT_KINDS, type ImportKind } from '../constants/importKinds';
import { useImport } from '../hooks/useImport';

const importCustomers = {
  label: IMPORT_KINDS.customers.title,
  onPress: () => router.replace('/import/customers'),
};

type Props = { kind: ImportKind };

export function ImportScreen({ kind }: Props): ReactElement {
  const { title, url, effect, columns, result } = IMPORT_KINDS[kind];
  const { step, chooseFile } = useImport(url);
  const hasCustomers = useRecords('customers').length > 0;

  if (step.name === 'done') {
    const footer = (
      <>
        <Button label={result.label} onPress={() => router.dismissTo(result.href)} />
        <Button label="Choose another file" variant="secondary" onPress={chooseFile} />
      </>
    );
    return (
      <Page title={title} scroll={false} footer={footer}>
        <LongList
          header={<ImportSummary {...step} />}
          items={step.result.rejectedRows}
          keyOf={({ line }) => String(line)}
          renderItem={(row) => <RejectedRowCard {...row} />}
        />
      </Page>
    );
  }

  const sending = step.name === 'sending';
  return (
    <Page
      title={title}
      footer={
        <Button
          label="Choose file"
          icon="document-outline"
          loading={sending}
          onPress={chooseFile}
        />
      }
    >
      {sending && <ImportProgress {...step} />}
      {step.name === 'failed' && (
        <Notice kind="error" title={`Could not import ${step.fileName}`} message={step.message} />
      )}
      {kind === 'sales' && !hasCustomers && (
        <Notice
          message="Sales are matched to customers by account number, so add your customers first."
          action={importCustomers}
        />
      )}
      <FileGuide effect={effect} columns={columns} />
    </Page>
  );
}
