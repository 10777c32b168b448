import { LIMITS } from '@crm/domain';
import type { ReactElement } from 'react';
import { FieldFrame } from '@/components/form';
import { Box, Button } from '@/components/ui';
import type { PhotoPicking } from '../hooks/usePhotoPicking';
import { PhotoGallery } from './PhotoGallery';

const SOURCES = [
  { source: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { source: 'library', label: 'Choose photos', icon: 'images-outline' },
] as const;

type Props = {
  ids: readonly string[];
  picking: PhotoPicking;
  onRemove: (id: string) => void;
  error?: string;
};

export function PhotosField({ ids, picking, onRemove, error }: Props): ReactElement {
  const room = LIMITS.photosPerIssue - ids.length;
  const count = `${ids.length} of ${LIMITS.photosPerIssue} photos`;
  return (
    <FieldFrame label="Photos" hint={picking.preparing ? 'Preparing…' : count} error={error}>
      <PhotoGallery ids={ids} onRemove={onRemove} />
      {room > 0 && (
        <Box className="flex-row flex-wrap gap-2">
          {SOURCES.map(({ source, ...button }) => (
            <Box key={source} className="grow">
              <Button
                {...button}
                variant="secondary"
                disabled={picking.preparing}
                onPress={() => void picking.pick(source, room)}
              />
            </Box>
          ))}
        </Box>
      )}
    </FieldFrame>
  );
}
