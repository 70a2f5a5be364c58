import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Linking, View } from 'react-native';

import { Button, ButtonRow } from '@/src/components/ui/button';
import { IconButton } from '@/src/components/ui/icon-button';
import { Notice } from '@/src/components/ui/notice';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { Thumbnail } from '@/src/components/ui/thumbnail';
import { useIsOffline } from '@/src/providers/state-provider';
import { commonStyles } from '@/src/theme';
import type { ImagePurpose, ImageValue } from '@/src/types/image';

import { FieldFrame } from './field-frame';
import { useImageUpload } from './use-image-upload';

const PREVIEW_SIZE = 72;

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
        <View style={commonStyles.row}>
          <Thumbnail
            uri={image?.uri}
            accessibilityLabel={`${label} preview`}
            placeholderIcon="image-outline"
            width={PREVIEW_SIZE}
          />
          <View style={commonStyles.fill}>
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
            </ButtonRow>
          </View>
          {image && (
            <IconButton icon="trash-outline" label={`${label}: Remove`} onPress={removePhoto} />
          )}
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
