import type { KeyValueStorage } from '@/services/device';

/** Every stored value carries this. A later format must migrate the queue and drafts it finds. */
const FORMAT = 1;

export function encode(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

/** Undefined for a value that is missing, damaged, or in a format that this version does not know. */
export function decode<Value>(text: string | null | undefined): Value | undefined {
  if (!text) return undefined;
  try {
    const stored = JSON.parse(text) as { format: unknown; value: Value };
    return stored.format === FORMAT ? stored.value : undefined;
  } catch {
    return undefined;
  }
}

/** Each member's keys, on each server, start with their own prefix. */
export function memberPrefix(serverUrl: string, memberId: string): string {
  return `crm/${encodeURIComponent(serverUrl)}/${memberId}/`;
}

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The stored texts under a prefix, by the rest of their keys. */
export async function readUnder(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Map<string, string>> {
  const keys = await keysUnder(storage, prefix);
  const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
  return new Map(
    pairs.flatMap(([key, text]) => (text === null ? [] : [[key.slice(prefix.length), text]])),
  );
}

/** No less than the UTF-8 size, by which Android's limits go. */
export function sizeOf(text: string): number {
  return text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/** Stores what must not be lost, making room if need be. Resolves to whether it is stored. */
export type Keep = (key: string, text: string) => Promise<boolean>;
