import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { radius, spacing } from '@/src/theme';

import { Typography } from './typography';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <View style={styles.container}>
      <Typography variant="caption">{label}</Typography>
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
