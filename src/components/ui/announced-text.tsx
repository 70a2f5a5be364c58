import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Typography } from './typography';

/** Makes a screen reader announce `children` when it appears or changes. */
export function AnnouncedText(
  props: ComponentProps<typeof Typography> & { children: string },
): ReactNode {
  useEffect(() => {
    // `accessibilityLiveRegion` has no effect on iOS.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);
  return <Typography accessibilityLiveRegion="polite" {...props} />;
}
