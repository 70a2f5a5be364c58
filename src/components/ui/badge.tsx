import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones } from '@/src/lib/palette';
import { commonStyles, radius, spacing, type Tone } from '@/src/theme';

import { Icon, type IconName } from './icon';
import { Typography } from './typography';

interface BadgeProps {
  label: string;
  tone: Tone;
  /** This is rendered after `label`. */
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Typography variant="caption" color={color} style={commonStyles.shrink}>
        {label}
      </Typography>
      {icon && <Icon name={icon} size={12} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
});
