import type { Client, Reply } from './harness';

export function sendFile(
  client: Client,
  path: string,
  content: string | Buffer,
  key?: string,
): Promise<Reply> {
  const form = new FormData();
  form.append('file', new Blob([content]), 'export.csv');
  return client.send('POST', path, form, key);
}

export const csv = (...lines: string[]) => `${lines.join('\n')}\n`;
