import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, type Tone } from '@/src/theme';

import { Typography } from './typography';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Typography variant="caption" color={color}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
});
