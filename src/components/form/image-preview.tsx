import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SizedImage } from '@/src/components/ui/sized-image';
import { Thumbnail } from '@/src/components/ui/thumbnail';
import { colors } from '@/src/lib/palette';
import { COVER_ASPECT_RATIO, radius } from '@/src/theme';
import type { ImagePurpose } from '@/src/types/image';

const SMALL_SIZE = 72;
const LARGE_SIZE = 120;

interface ImagePreviewProps {
  uri: string | undefined;
  label: string;
  purpose: ImagePurpose;
}

/** A cover takes a whole row, with the crop that diners see. */
export function ImagePreview({ uri, label, purpose }: ImagePreviewProps): ReactNode {
  const accessibilityLabel = `${label} preview`;
  if (uri && purpose === 'cover') {
    return (
      <SizedImage
        uri={uri}
        thumbnailWidth={800}
        accessibilityLabel={accessibilityLabel}
        style={styles.cover}
      />
    );
  }
  return (
    <Thumbnail
      uri={uri}
      accessibilityLabel={accessibilityLabel}
      placeholderIcon="image-outline"
      width={uri && purpose === 'menuItem' ? LARGE_SIZE : SMALL_SIZE}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    width: '100%',
    aspectRatio: COVER_ASPECT_RATIO,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
});
