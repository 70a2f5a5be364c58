import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/src/components/ui/button';
import { PHOTO_PICK_MUTATION_KEY } from '@/src/hooks/forms/use-editor';
import { isPendingUpload } from '@/src/lib/images';
import { useIsOffline } from '@/src/providers/state-provider';

/** This button is disabled while the app is offline. */
export function WriteButton({ isDisabled, ...buttonProps }: ButtonProps): ReactNode {
  const isOffline = useIsOffline();
  return <Button isDisabled={isDisabled || isOffline} {...buttonProps} />;
}

/** This `WriteButton` is also disabled from the moment a photo is picked until it is uploaded. */
export function SubmitButton({ onPress, ...buttonProps }: ButtonProps): ReactNode {
  const isPickingPhoto = useIsMutating({ mutationKey: PHOTO_PICK_MUTATION_KEY }) > 0;
  const hasPendingUpload = useWatch({
    compute: (values: FieldValues) => Object.values(values).some(isPendingUpload),
  });

  function submitForm(): void {
    Keyboard.dismiss();
    onPress();
  }

  if (!isPickingPhoto && !hasPendingUpload) {
    return <WriteButton isStretched onPress={submitForm} {...buttonProps} />;
  }
  // The wrapper receives taps on the disabled button, so that validation can show the reason.
  return (
    <Pressable accessible={false} onPress={submitForm} style={styles.blockedButton}>
      <WriteButton {...buttonProps} isDisabled onPress={submitForm} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  blockedButton: { flexGrow: 1, pointerEvents: 'box-only' },
});
