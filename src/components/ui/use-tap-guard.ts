import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_RADIUS = 24;

let lastTap = { actionId: '', tappedAt: 0, pageX: 0, pageY: 0 };

/** Two taps with text input between them, such as an autofill, are not a double tap. */
export function resetTapGuard(): void {
  lastTap.tappedAt = 0;
}

/**
 * Wraps `onPress` to ignore the second tap of a double tap if the first tap hit another action,
 * which has since been replaced by this one. A new `actionName` makes a control another action.
 */
export function useTapGuard(
  onPress: (() => void) | undefined,
  actionName = '',
): (event?: GestureResponderEvent) => void {
  const actionId = useId() + actionName;

  return (event) => {
    // An activation by a screen reader or a keyboard has no position.
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    const isSecondTap =
      pageY > 0 &&
      Date.now() - lastTap.tappedAt < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_RADIUS;
    if (isSecondTap && actionId !== lastTap.actionId) return;

    lastTap = { actionId, tappedAt: Date.now(), pageX, pageY };
    onPress?.();
  };
}
