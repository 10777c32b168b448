import type { ImportResult } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Notice } from '@/components/ui';

const count = (rows: number): string => rows.toLocaleString('en-US');

type Props = { fileName: string; result: ImportResult };

export function ImportSummary({ fileName, result }: Props): ReactElement {
  const { imported, rejected, added, updated, unchanged, repeated } = result;
  const parts = Object.entries({
    new: added,
    updated,
    unchanged,
    'repeated in the file (the last row stands)': repeated,
  }).flatMap(([what, rows]) => (rows > 0 ? [`${count(rows)} ${what}`] : []));
  return (
    <>
      <Notice
        kind={rejected === 0 ? 'success' : imported === 0 ? 'error' : 'warning'}
        title={`${count(imported)} imported, ${count(rejected)} rejected`}
        message={`${fileName}: ${parts.join(', ') || 'nothing changed'}.`}
      />
      {rejected > 0 && (
        <>
          <AppText role="heading" variant="heading">
            Rejected rows
          </AppText>
          <AppText variant="detail" tone="muted">
            Correct these and import the file again. No row will count twice.
          </AppText>
        </>
      )}
    </>
  );
}
