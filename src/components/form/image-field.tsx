import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Linking, StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/src/components/ui/button';
import { Notice } from '@/src/components/ui/notice';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { useIsOffline } from '@/src/providers/state-provider';
import { commonStyles } from '@/src/theme';
import type { ImagePurpose, ImageValue } from '@/src/types/image';

import { FieldFrame } from './field-frame';
import { ImagePreview } from './image-preview';
import { useImageUpload } from './use-image-upload';

const SOURCE_OPTIONS = [
  { value: 'library', label: 'Library' },
  { value: 'camera', label: 'Camera' },
] as const;

const PERMISSION_MESSAGES = {
  library: 'Platebell is not allowed to open your photos. Allow it in Settings, or use the camera.',
  camera:
    'Platebell is not allowed to use the camera. Allow it in Settings, or choose from your library.',
};

interface ImageFieldProps {
  name: string;
  label: string;
  purpose: ImagePurpose;
}

export function ImageField({ name, label, purpose }: ImageFieldProps): ReactNode {
  const {
    field: { ref, value },
    fieldState,
  } = useController({ name });
  const image: ImageValue | null = value;
  const isOffline = useIsOffline();
  const { progress, errorMessage, deniedSource, choosePhoto, uploadPhoto, removePhoto } =
    useImageUpload(name, purpose);
  const needsRetry = image !== null && !image.isUploaded && progress === undefined;

  return (
    <FieldFrame
      label={label}
      error={needsRetry ? undefined : (errorMessage ?? fieldState.error?.message)}
      focusRef={ref}
    >
      <View style={commonStyles.stack}>
        <View style={styles.row}>
          <ImagePreview uri={image?.uri} label={label} purpose={purpose} />
          <View style={styles.buttons}>
            <ButtonRow>
              {SOURCE_OPTIONS.map((source) => (
                <Button
                  key={source.value}
                  label={source.label}
                  accessibilityLabel={`${label}: ${source.label}`}
                  variant="secondary"
                  isCompact
                  isStretched
                  onPress={() => choosePhoto(source.value)}
                />
              ))}
              {image && (
                <Button
                  label="Remove"
                  accessibilityLabel={`${label}: Remove`}
                  variant="link"
                  isCompact
                  isStretched
                  onPress={removePhoto}
                />
              )}
            </ButtonRow>
          </View>
        </View>
        {progress !== undefined && (
          <ProgressBar label={`Uploading… ${Math.round(progress * 100)}%`} fraction={progress} />
        )}
        {needsRetry && (
          <Notice tone="error" message={`This photo has not been uploaded. ${errorMessage ?? ''}`}>
            <Button
              label="Retry"
              icon="refresh"
              isCompact
              isDisabled={isOffline}
              onPress={() => uploadPhoto(image.uri)}
            />
          </Notice>
        )}
        {deniedSource && (
          <Notice tone="warning" message={PERMISSION_MESSAGES[deniedSource]}>
            <Button
              label="Open Settings"
              variant="secondary"
              isCompact
              onPress={Linking.openSettings}
            />
          </Notice>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { ...commonStyles.row, flexWrap: 'wrap' },
  buttons: { flexGrow: 1, flexBasis: 120 },
});
