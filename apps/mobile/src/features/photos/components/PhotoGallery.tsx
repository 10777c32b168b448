import { useState, type ReactElement } from 'react';
import { Box, IconButton, Sheet, Tappable } from '@/components/ui';
import { StoredImage } from './StoredImage';

type Props = { ids: readonly string[]; onRemove?: (id: string) => void };

/** Thumbnails that open large. */
export function PhotoGallery({ ids, onRemove }: Props): ReactElement | null {
  const [openId, setOpenId] = useState<string | null>(null);
  if (ids.length === 0) return null;
  const numberOf = (id: string): number => ids.indexOf(id) + 1;
  return (
    <Box className="flex-row flex-wrap gap-2">
      {ids.map((id) => (
        <Box key={id} className="relative">
          <Tappable role="button" onPress={() => setOpenId(id)} className="active:opacity-60">
            <StoredImage id={id} label={`Photo ${numberOf(id)}`} className="h-28 w-28" />
          </Tappable>
          {onRemove && (
            <Box className="absolute right-0 top-0 rounded-bl-control bg-surface opacity-90">
              <IconButton
                icon="close"
                label={`Remove photo ${numberOf(id)}`}
                onPress={() => onRemove(id)}
              />
            </Box>
          )}
        </Box>
      ))}
      {openId && (
        <Sheet
          visible
          scroll={false}
          title={`Photo ${numberOf(openId)} of ${ids.length}`}
          onClose={() => setOpenId(null)}
        >
          <StoredImage id={openId} fit="contain" className="mx-gutter mb-gutter flex-1" />
        </Sheet>
      )}
    </Box>
  );
}
