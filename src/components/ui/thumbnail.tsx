import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes } from '@/src/theme';

import { Icon, type IconName } from './icon';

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
        <Image
          onError={() => setFailedUri(uri)}
          source={{ uri }}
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
