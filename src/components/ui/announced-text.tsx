import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from './app-text';

/** Text that a screen reader reads out when it appears or changes. */
export function AnnouncedText(
  props: ComponentProps<typeof AppText> & { children: string },
): ReactNode {
  useEffect(() => {
    // Only Android has live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);
  return <AppText accessibilityLiveRegion="polite" {...props} />;
}
