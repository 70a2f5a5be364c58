import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/lib/palette';
import { radius, sizes } from '@/src/theme';

import { Icon, type IconName } from './icon';
import { SizedImage } from './sized-image';

/** Up to this width in points, a thumbnail of 200 pixels is sharp on a phone. */
const MAX_SMALL_WIDTH = 76;

interface ThumbnailProps {
  uri: string | null | undefined;
  placeholderIcon?: IconName;
  width?: number;
  height?: number;
  accessibilityLabel?: string;
}

export function Thumbnail({
  uri,
  placeholderIcon = 'restaurant-outline',
  width = sizes.thumbnail,
  height = width,
  accessibilityLabel,
}: ThumbnailProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View style={[styles.frame, { width, height }]}>
      {uri && uri !== failedUri ? (
        <SizedImage
          onError={() => setFailedUri(uri)}
          uri={uri}
          thumbnailWidth={width > MAX_SMALL_WIDTH ? 400 : 200}
          accessibilityLabel={accessibilityLabel}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={placeholderIcon} size={24} color={colors.outline} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
});
