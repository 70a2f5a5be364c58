import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { BottomActionBar } from '@/src/components/layout/bottom-action-bar';
import { PreviewRow } from '@/src/components/menu/preview-row';
import { AppText } from '@/src/components/ui/app-text';
import { Badge } from '@/src/components/ui/badge';
import { Button } from '@/src/components/ui/button';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { Notice } from '@/src/components/ui/notice';
import { PriceText } from '@/src/components/ui/price-text';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { useMenuImport } from '@/src/hooks/menu/use-menu-import';
import type { Catalog } from '@/src/hooks/queries/catalog';
import type { ImportPlan } from '@/src/lib/menu-csv/import-plan';
import { buildPreviewSections } from '@/src/lib/menu-csv/preview-sections';
import type { Sheet } from '@/src/lib/menu-csv/sheet';
import { formatCount } from '@/src/lib/text';
import { useIsOffline } from '@/src/providers/state-provider';
import { commonStyles, spacing } from '@/src/theme';

function ImportSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const { newItems, changedItems, unchangedItems, rowErrors, skippedRowCount } = plan;
  const repeatCount = rowErrors.filter(({ isRepeat }) => isRepeat).length;
  const problemCount = rowErrors.length - repeatCount;
  return (
    <View style={commonStyles.stack}>
      <View style={styles.badges}>
        <Badge tone="success" label={`${newItems.length} new`} />
        <Badge tone="info" label={`${changedItems.length} changed`} />
        <Badge tone="neutral" label={`${unchangedItems.length} unchanged`} />
        {repeatCount > 0 && <Badge tone="neutral" label={`${repeatCount} repeated`} />}
        {problemCount > 0 && <Badge tone="error" label={formatCount(problemCount, 'problem')} />}
      </View>
      {skippedRowCount > 0 && (
        <AppText variant="detail">{`${formatCount(skippedRowCount, 'row')} skipped: modifiers, archived items or repeated headers.`}</AppText>
      )}
    </View>
  );
}

export function ImportPreview({ sheet, catalog }: { sheet: Sheet; catalog: Catalog }): ReactNode {
  const isOffline = useIsOffline();
  const { plan, writeCount, progress, isImportRunning, startImport } = useMenuImport(
    sheet,
    catalog,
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
        renderItem={({ item: { title, detail, problem, priceCents, previousPriceCents } }) => (
          <PreviewRow title={title} detail={detail} problem={problem}>
            {priceCents !== undefined && (
              <PriceText priceCents={priceCents} previousPriceCents={previousPriceCents} />
            )}
          </PreviewRow>
        )}
      />
      <BottomActionBar>
        {plan.limitProblem !== undefined && <Notice tone="error" message={plan.limitProblem} />}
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
              isOffline || isImportRunning || writeCount === 0 || plan.limitProblem !== undefined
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
