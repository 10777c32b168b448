import { existsSync } from 'node:fs';
import path from 'node:path';

/** The first of these programs on PATH or in the further folders. */
export function findProgram(names: string[], furtherFolders: string[] = []): string | undefined {
  const extension = process.platform === 'win32' ? '.exe' : '';
  return [...(process.env.PATH ?? '').split(path.delimiter), ...furtherFolders]
    .flatMap((folder) => names.map((name) => path.join(folder, name + extension)))
    .find((file) => existsSync(file));
}
