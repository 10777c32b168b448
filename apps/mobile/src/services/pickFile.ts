import { getDocumentAsync } from 'expo-document-picker';
import type { UploadFile } from './device';

export interface PickedFile {
  name: string;
  /** In bytes; 0 where the system does not say. */
  size: number;
  content: UploadFile;
}

/** Null if the user backs out. Any file can be chosen: systems disagree on a CSV's media type. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const { name, uri, size = 0, file } = asset;
  return { name, size, content: file ?? { uri, name, type: 'application/octet-stream' } };
}
