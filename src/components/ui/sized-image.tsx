import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { getThumbnailUrl } from '@/src/lib/images';
import { useServices } from '@/src/providers/services-provider';
import type { ThumbnailWidth } from '@/src/types/image';

interface SizedImageProps extends ImageProps {
  uri: string;
  thumbnailWidth: ThumbnailWidth;
}

/** Loads a thumbnail if `uri` is a stored image, and otherwise `uri` itself, such as a local file. */
export function SizedImage({ uri, thumbnailWidth, ...imageProps }: SizedImageProps): ReactNode {
  return (
    <Image
      source={{ uri: getThumbnailUrl(useServices().functionsUrl, uri, thumbnailWidth) ?? uri }}
      {...imageProps}
    />
  );
}
