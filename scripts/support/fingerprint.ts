import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { root } from './run';

/** A hash of these files and folders. File times would not do: a checkout changes them all. */
export function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  const add = (name: string): void => {
    const file = path.join(root, name);
    if (!statSync(file).isDirectory()) {
      hash.update(`${name}\0`).update(readFileSync(file));
      return;
    }
    for (const child of readdirSync(file).sort()) add(`${name}/${child}`);
  };
  sources.forEach(add);
  return hash.digest('hex');
}
