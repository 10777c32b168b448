import { del, get, set } from 'idb-keyval';
import type { PhotoFiles } from './photoFiles';

const keyOf = (id: string): string => `photo/${id}`;

const shown = new Map<string, string>();

/** In IndexedDB, because a blob: address dies with its page. */
export const photoFiles: PhotoFiles = {
  keep: async (id, uri) => set(keyOf(id), await (await fetch(uri)).blob()),
  read: async (id) => (await get<Blob>(keyOf(id))) ?? null,
  async uriOf(id) {
    const blob = await get<Blob>(keyOf(id));
    if (blob && !shown.has(id)) shown.set(id, URL.createObjectURL(blob));
    return shown.get(id) ?? null;
  },
  release(id) {
    URL.revokeObjectURL(shown.get(id) ?? '');
    shown.delete(id);
    return del(keyOf(id));
  },
};
