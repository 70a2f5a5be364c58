import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { ListRow } from '@/src/components/ui/list-row';
import { RowGroup } from '@/src/components/ui/row-group';
import { Typography } from '@/src/components/ui/typography';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { renderQrCode, renderTableCards } from '@/src/lib/diner/table-card';
import { colors } from '@/src/lib/palette';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useServices } from '@/src/providers/services-provider';
import { radius, spacing } from '@/src/theme';

const QR_CODE_SIZE = 220;

export function PageLinkCard({ pageUrl }: { pageUrl: string }): ReactNode {
  const { name } = useRestaurant();
  const { shareService } = useServices();
  const printMutation = useExclusiveMutation({
    mutationKey: ['printTableCards'],
    mutationFn: () => shareService.printHtml(renderTableCards(name, pageUrl, colors.primary)),
  });

  return (
    <>
      <View style={styles.card}>
        <View accessible role="img" aria-label="QR code of your page" style={styles.qrCode}>
          <SvgXml xml={renderQrCode(pageUrl)} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
        </View>
        <Typography variant="detail" selectable style={styles.link}>
          {pageUrl}
        </Typography>
      </View>
      <RowGroup>
        <ListRow
          icon="print-outline"
          title="Print table cards"
          detail="Four to a sheet, with your name and QR code"
          onPress={printMutation.mutate}
        />
        <ListRow
          icon="open-outline"
          title="Open your page"
          onPress={() => Linking.openURL(pageUrl)}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.group,
    backgroundColor: colors.primaryContainer,
  },
  qrCode: { overflow: 'hidden', borderRadius: radius.control },
  link: { alignSelf: 'stretch', textAlign: 'center' },
});
