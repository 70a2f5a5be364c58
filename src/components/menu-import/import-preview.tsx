import { countBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { WriteButton } from '@/src/components/form/write-buttons';
import { BottomActionBar } from '@/src/components/layout/bottom-action-bar';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { PreviewRow } from '@/src/components/menu/preview-row';
import { Badge } from '@/src/components/ui/badge';
import { Button, ButtonRow } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { Icon } from '@/src/components/ui/icon';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { Notice } from '@/src/components/ui/notice';
import { PriceText } from '@/src/components/ui/price-text';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { Touchable } from '@/src/components/ui/touchable';
import type { Catalog } from '@/src/hooks/queries/catalog';
import type { ImportPlan } from '@/src/lib/menu-import/plan/import-plan';
import {
  buildPreviewSections,
  getOutcome,
  listItemDetails,
  type PreviewEntry,
} from '@/src/lib/menu-import/preview-sections';
import { formatCount } from '@/src/lib/text';
import { commonStyles, spacing } from '@/src/theme';

import { ChangeKindToggles, ColumnSummary } from './import-settings';
import { useMenuImport } from './use-menu-import';

function countWrittenItems({ plannedItems }: ImportPlan): number {
  return plannedItems.filter((plannedItem) => getOutcome(plannedItem) !== 'unchanged').length;
}

function OutcomeBadges({ plan: { plannedItems, rowErrors } }: { plan: ImportPlan }): ReactNode {
  const counts = countBy(plannedItems, getOutcome);
  const errorCount = rowErrors.filter(({ isDuplicate }) => !isDuplicate).length;

  return (
    <View style={styles.badges}>
      {counts.new > 0 && <Badge tone="success" label={`${counts.new} new`} />}
      {counts.changed > 0 && <Badge tone="info" label={`${counts.changed} changed`} />}
      {counts.unchanged > 0 && <Badge tone="neutral" label={`${counts.unchanged} unchanged`} />}
      {errorCount > 0 && <Badge tone="error" label={formatCount(errorCount, 'problem')} />}
    </View>
  );
}

function EntryRow({ entry }: { entry: PreviewEntry }): ReactNode {
  const { item, priceCents, previousPriceCents } = entry;
  const rowProps = pick(entry, ['title', 'detail', 'errorMessage', 'warningMessage']);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!item || priceCents === undefined) return <PreviewRow {...rowProps} />;

  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint="Shows all that will be stored"
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <PreviewRow {...rowProps} fields={isExpanded ? listItemDetails(item) : []}>
        <PriceText priceCents={priceCents} previousPriceCents={previousPriceCents} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </PreviewRow>
    </Touchable>
  );
}

interface ImportPreviewProps extends ComponentProps<typeof ColumnSummary> {
  catalog: Catalog;
  onFinish(): void;
}

export function ImportPreview({
  catalog,
  onFinish,
  ...summaryProps
}: ImportPreviewProps): ReactNode {
  const { parsedMenu } = summaryProps;
  const { plan, enabledKinds, setEnabledKinds, progress, importMutation, undoMutation } =
    useMenuImport(parsedMenu, catalog);
  const writeCount = countWrittenItems(plan);

  if (importMutation.isSuccess) {
    const importedPlan = importMutation.variables;
    const footer = (
      <ButtonRow>
        <WriteButton
          label="Undo"
          variant="secondary"
          isStretched
          isLoading={undoMutation.isPending}
          onPress={() => undoMutation.mutate(importedPlan)}
        />
        <Button label="See the menu" isStretched onPress={onFinish} />
      </ButtonRow>
    );
    return (
      <ScrollContent footer={footer}>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={`${formatCount(countWrittenItems(importedPlan), 'item')} imported`}
        >
          <OutcomeBadges plan={importedPlan} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <>
      <SectionList
        {...LIST_PROPS}
        sections={buildPreviewSections(plan, parsedMenu.skippedRows, catalog.menu.categories)}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <View style={commonStyles.stack}>
            <OutcomeBadges plan={plan} />
            <ColumnSummary {...summaryProps} />
            <ChangeKindToggles
              changeCounts={plan.changeCounts}
              enabledKinds={enabledKinds}
              onChange={setEnabledKinds}
            />
          </View>
        }
        renderSectionHeader={({ section }) => (
          <SectionHeading title={section.title} count={section.data.length} isInList />
        )}
        renderItem={({ item: entry }) => <EntryRow entry={entry} />}
      />
      <BottomActionBar>
        {plan.limitErrorMessage !== undefined && (
          <Notice tone="error" message={plan.limitErrorMessage} />
        )}
        {importMutation.isPending ? (
          <ProgressBar label="Importing…" fraction={progress} />
        ) : (
          <WriteButton
            label={
              writeCount > 0 ? `Import ${formatCount(writeCount, 'item')}` : 'Nothing to import'
            }
            isDisabled={writeCount === 0 || plan.limitErrorMessage !== undefined}
            onPress={() => importMutation.mutate(plan)}
          />
        )}
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { ...commonStyles.wrappingRow, rowGap: spacing.sm },
});
