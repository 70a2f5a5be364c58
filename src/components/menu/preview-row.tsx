import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/src/components/ui/typography';
import { colors, tones } from '@/src/lib/palette';
import { commonStyles, spacing } from '@/src/theme';

export interface PreviewRowProps extends PropsWithChildren {
  title: string;
  detail?: string;
  errorMessage?: string;
  warningMessage?: string;
  /** Each entry is a label and its text. */
  fields?: [string, string][];
}

/** `children` is rendered at the end of the title's row. */
export function PreviewRow({
  title,
  detail,
  errorMessage,
  warningMessage,
  fields = [],
  children,
}: PreviewRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={commonStyles.row}>
        <Typography variant="rowTitle" style={commonStyles.fill}>
          {title}
        </Typography>
        {children}
      </View>
      {Boolean(detail) && <Typography variant="detail">{detail}</Typography>}
      {warningMessage !== undefined && (
        <Typography variant="detail" color={tones.warning.color}>
          {warningMessage}
        </Typography>
      )}
      {fields.map(([label, text]) => (
        <Typography key={label} variant="detail">
          <Typography variant="caption">{`${label}: `}</Typography>
          {text}
        </Typography>
      ))}
      {errorMessage !== undefined && (
        <Typography variant="detail" color={colors.error}>
          {errorMessage}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...commonStyles.divided, paddingVertical: spacing.md },
});
