import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { BottomActionBar } from '@/src/components/layout/bottom-action-bar';
import { PreviewRow } from '@/src/components/menu/preview-row';
import { Badge } from '@/src/components/ui/badge';
import { Button } from '@/src/components/ui/button';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { Notice } from '@/src/components/ui/notice';
import { PriceText } from '@/src/components/ui/price-text';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { Typography } from '@/src/components/ui/typography';
import type { Catalog } from '@/src/hooks/queries/catalog';
import type { ImportPlan } from '@/src/lib/menu-csv/import-plan';
import { buildPreviewSections } from '@/src/lib/menu-csv/preview-sections';
import type { Sheet } from '@/src/lib/menu-csv/sheet';
import { formatCount } from '@/src/lib/text';
import { useIsOffline } from '@/src/providers/state-provider';
import { commonStyles, spacing } from '@/src/theme';

import { useMenuImport } from './use-menu-import';

function ImportSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const { newItems, changedItems, unchangedItems, rowErrors, skippedRowCount } = plan;
  const duplicateCount = rowErrors.filter(({ isDuplicate }) => isDuplicate).length;
  const errorCount = rowErrors.length - duplicateCount;
  return (
    <View style={commonStyles.stack}>
      <View style={styles.badges}>
        <Badge tone="success" label={`${newItems.length} new`} />
        <Badge tone="info" label={`${changedItems.length} changed`} />
        <Badge tone="neutral" label={`${unchangedItems.length} unchanged`} />
        {duplicateCount > 0 && <Badge tone="neutral" label={`${duplicateCount} repeated`} />}
        {errorCount > 0 && <Badge tone="error" label={formatCount(errorCount, 'problem')} />}
      </View>
      {skippedRowCount > 0 && (
        <Typography variant="detail">{`${formatCount(skippedRowCount, 'row')} skipped: modifiers, archived items or repeated headers.`}</Typography>
      )}
    </View>
  );
}

export function ImportPreview({
  sheet,
  catalog,
  onFinish,
}: {
  sheet: Sheet;
  catalog: Catalog;
  onFinish(): void;
}): ReactNode {
  const isOffline = useIsOffline();
  const { plan, writeCount, progress, isImportRunning, startImport } = useMenuImport(
    sheet,
    catalog,
    onFinish,
  );

  return (
    <>
      <SectionList
        {...LIST_PROPS}
        sections={buildPreviewSections(plan, catalog.menu.categories)}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<ImportSummary plan={plan} />}
        renderSectionHeader={({ section }) => (
          <SectionHeading title={section.title} count={section.data.length} isInList />
        )}
        renderItem={({ item: { title, detail, errorMessage, priceCents, previousPriceCents } }) => (
          <PreviewRow title={title} detail={detail} errorMessage={errorMessage}>
            {priceCents !== undefined && (
              <PriceText priceCents={priceCents} previousPriceCents={previousPriceCents} />
            )}
          </PreviewRow>
        )}
      />
      <BottomActionBar>
        {plan.limitErrorMessage !== undefined && (
          <Notice tone="error" message={plan.limitErrorMessage} />
        )}
        {progress ? (
          <ProgressBar
            label={`Importing… ${progress.savedCount} of ${progress.totalCount}`}
            fraction={progress.savedCount / progress.totalCount}
          />
        ) : (
          <Button
            label={
              writeCount > 0 ? `Import ${formatCount(writeCount, 'item')}` : 'Nothing to import'
            }
            isLoading={isImportRunning}
            isDisabled={
              isOffline ||
              isImportRunning ||
              writeCount === 0 ||
              plan.limitErrorMessage !== undefined
            }
            onPress={startImport}
          />
        )}
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { ...commonStyles.wrappingRow, rowGap: spacing.sm },
});
