import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { Typography } from '@/src/components/ui/typography';
import { tones } from '@/src/lib/palette';
import { useIsOffline, useStores } from '@/src/providers/state-provider';
import { commonStyles, spacing } from '@/src/theme';

export function ConnectionBanner(): ReactNode {
  const isOffline = useIsOffline();
  const { hasListenerFailed, hasUnconfirmedWrite, restartListeners } = useStore(
    useStores().connectionStore,
  );
  if (!isOffline && !hasListenerFailed) return null;

  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color={tones.warning.color} />
      <Typography variant="label" color={tones.warning.color}>
        {isOffline ? 'Offline' : 'Not up to date'}
      </Typography>
      {isOffline ? (
        <Typography variant="detail">
          {hasUnconfirmedWrite
            ? 'Your last change will be confirmed when you are back online'
            : 'Changes can’t be saved right now'}
        </Typography>
      ) : (
        <Button label="Refresh" variant="link" onPress={restartListeners} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...commonStyles.wrappingRow,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: tones.warning.backgroundColor,
  },
});
