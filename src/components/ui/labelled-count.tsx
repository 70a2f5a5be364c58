import type { ReactNode } from 'react';
import { View } from 'react-native';

import { commonStyles } from '@/src/theme';

import { Icon, type IconName } from './icon';
import { Typography } from './typography';

interface LabelledCountProps {
  icon: IconName;
  label: string;
  /** This is undefined while loading. */
  count: number | undefined;
}

export function LabelledCount({ icon, label, count }: LabelledCountProps): ReactNode {
  const text = `${label}: ${count?.toLocaleString('en') ?? '–'}`;
  return (
    <View accessible aria-label={text} style={commonStyles.wrappingRow}>
      <Icon name={icon} size={18} />
      <Typography variant="label">{text}</Typography>
    </View>
  );
}
