import { del, get, set } from 'idb-keyval';
import type { PhotoFiles } from './photoFiles';

const keyOf = (id: string): string => `photo/${id}`;

/** In IndexedDB, because a blob: address dies with its page. */
export const photoFiles: PhotoFiles = {
  keep: async (id, uri) => set(keyOf(id), await (await fetch(uri)).blob()),
  read: async (id) => (await get<Blob>(keyOf(id))) ?? null,
  release: (id) => del(keyOf(id)),
};
