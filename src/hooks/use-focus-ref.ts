import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';

/** Whether the screen has focus, for an action that can finish after the owner has left. */
export function useFocusRef(): RefObject<boolean> {
  const isFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
      };
    }, []),
  );
  return isFocused;
}
