import { File, Paths } from 'expo-file-system';
import type { UploadFile } from './device';

export interface PhotoFiles {
  /** Copies a JPEG out of the picker's cache, which the system may purge at any time. */
  keep(id: string, uri: string): Promise<void>;
  read(id: string): Promise<UploadFile | null>;
  /** The address from which an image view can show it, while it is kept. */
  uriOf(id: string): Promise<string | null>;
  release(id: string): Promise<void>;
}

// Found by name each time, because iOS moves the document folder when the app is updated.
const fileOf = (id: string): File => new File(Paths.document, `photo-${id}.jpg`);

export const photoFiles: PhotoFiles = {
  async keep(id, uri) {
    await new File(uri).copy(fileOf(id));
  },
  async read(id) {
    const file = fileOf(id);
    return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
  },
  async uriOf(id) {
    const file = fileOf(id);
    return file.exists ? file.uri : null;
  },
  async release(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};
