import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones } from '@/src/lib/palette';
import { commonStyles, radius, spacing } from '@/src/theme';

import { AnnouncedText } from './announced-text';
import { ButtonRow } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';

const ICONS = {
  brand: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} as const;

interface NoticeProps extends PropsWithChildren {
  message: string;
  tone?: keyof typeof ICONS;
  onDismiss?(): void;
}

/** `children` are its buttons. */
export function Notice({ message, tone = 'brand', onDismiss, children }: NoticeProps): ReactNode {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={ICONS[tone]} size={22} color={color} />
        <AnnouncedText style={commonStyles.fill}>{message}</AnnouncedText>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
          </View>
        )}
      </View>
      {Boolean(children) && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control, padding: spacing.md, gap: spacing.sm },
  message: { flexDirection: 'row', gap: spacing.sm },
  dismissButton: { margin: -10 },
});
