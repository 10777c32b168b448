import { LIMITS } from '@crm/domain';
import { useState } from 'react';
import { photoFiles } from '@/services/photoFiles';
import { pickOriginals, type PhotoSource } from '@/services/pickPhoto';
import { shrinkPhoto } from '@/services/shrinkPhoto';
import { showToast } from '@/services/toast';
import { attempt, useAccount } from '@/store';

export interface PhotoPicking {
  /** Picked photos are still being shrunk and stored. */
  preparing: boolean;
  pick(source: PhotoSource, room: number): Promise<void>;
}

/** Each picked photo is shrunk and kept on the device under a new id, which `onKept` is given. */
export function usePhotoPicking(onKept: (id: string) => void): PhotoPicking {
  const account = useAccount();
  const [preparing, setPreparing] = useState(false);

  const keep = async (original: string): Promise<void> => {
    const id = account.newId();
    const { uri } = await shrinkPhoto(original);
    await photoFiles.keep(id, uri).catch(() => {
      throw new Error('The photo could not be stored. Free some space and try again.');
    });
    onKept(id);
  };

  const pick = async (source: PhotoSource, room: number): Promise<void> => {
    await attempt(async () => {
      const originals = await pickOriginals(source, room);
      if (originals.length > room) {
        const most = LIMITS.photosPerIssue;
        showToast(`An issue holds at most ${most} photos, so some were left out`, 'warning');
      }
      setPreparing(true);
      // One at a time: a decoded camera picture takes tens of megabytes.
      for (const original of originals.slice(0, room)) await attempt(() => keep(original));
      setPreparing(false);
    });
  };

  return { preparing, pick };
}
