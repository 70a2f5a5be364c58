import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** `navigation.isFocused` can stay true after the screen has unmounted, unlike the returned function. */
export function useFocusCheck(): () => boolean {
  const isFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
      };
    }, []),
  );
  return () => isFocused.current;
}
