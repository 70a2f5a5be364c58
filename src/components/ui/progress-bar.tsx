import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { radius, spacing } from '@/src/theme';

import { AppText } from './app-text';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <View style={styles.container}>
      <AppText variant="caption">{label}</AppText>
      <View style={styles.bar}>
        <PaperProgressBar aria-label={label} progress={fraction} style={styles.bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  bar: { height: 6, borderRadius: radius.capsule },
});
