import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Box, Icon } from '@/components/ui';
import { useStoredImage } from '../hooks/useStoredImage';

type Props = {
  id: string;
  /** What the picture is, for a screen reader. */
  label?: string;
  /** Its size. The default is a banner as wide as its parent. */
  className?: string;
  fit?: 'cover' | 'contain';
};

export function StoredImage({
  id,
  label = 'Picture',
  className = 'h-40 w-full',
  fit = 'cover',
}: Props): ReactElement {
  const { attempt, absence, onLoad, onError } = useStoredImage(id);
  return (
    <Box className={`relative overflow-hidden rounded-control bg-grey-tint ${className}`}>
      {attempt && (
        <Image
          // A phone's image view does not ask again for an address that has failed.
          key={attempt.key}
          source={attempt.source}
          accessibilityLabel={label}
          contentFit={fit}
          onLoad={onLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {absence && (
        <Box className="relative flex-1 items-center justify-center gap-1 bg-grey-tint p-1">
          <Icon name="image-outline" tone="grey" />
          <AppText variant="caption" tone="grey" className="text-center">
            {absence}
          </AppText>
        </Box>
      )}
    </Box>
  );
}
