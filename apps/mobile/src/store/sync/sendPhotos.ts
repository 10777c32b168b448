import { Refusal } from '@crm/domain';
import { isUpload, isWaiting, targetOf, UPLOAD_PATH } from '../queue/write';
import { refuse, type SyncParts } from './parts';

/** Photos have a lane of their own, so that megabytes never hold up text. */
export async function sendPhotos(parts: SyncParts): Promise<void> {
  const { api, device, queue } = parts;
  while (queue.writes.some((write) => isUpload(write) && isWaiting(write))) {
    const [write] = await queue.take((waiting) => waiting.filter(isUpload).slice(0, 1));
    if (!write) return;
    const id = targetOf(write);
    // Checked first, because uploading a missing file fails just as having no signal does.
    const file = await device.photos.read(id);
    if (!file) {
      await refuse(parts, write.id, 'This photo is no longer on the phone');
      continue;
    }
    try {
      await api.upload(UPLOAD_PATH, file, { fields: { id }, expect: 'id' });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await refuse(parts, write.id, error.message);
      continue;
    }
    if (await queue.remove([write])) await device.photos.release(id);
  }
}
