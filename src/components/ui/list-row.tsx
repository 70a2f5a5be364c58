import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/lib/palette';
import { commonStyles, sizes, spacing, type Tone } from '@/src/theme';

import { Icon, IconSquare, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface ListRowProps extends PropsWithChildren {
  /** An `IconName` is rendered in an `IconSquare`, and a `ReactElement` is rendered unchanged. */
  icon: IconName | ReactElement;
  title: string;
  detail?: string;
  tone?: Tone;
  /** This replaces the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

export function ListRow({
  icon,
  title,
  detail,
  tone,
  trailing,
  onPress,
  isDisabled,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {typeof icon === 'string' ? <IconSquare name={icon} tone={tone} /> : icon}
      <View style={commonStyles.fill}>
        <Typography variant="rowTitle" color={tone === 'error' ? colors.error : undefined}>
          {title}
        </Typography>
        {Boolean(detail) && <Typography variant="detail">{detail}</Typography>}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...commonStyles.row,
    minHeight: sizes.row,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.card,
  },
});
