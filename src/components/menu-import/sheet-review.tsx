import { useMemo, useState, type ReactNode } from 'react';

import { LoadingState } from '@/src/components/layout/loading-state';
import { Screen } from '@/src/components/layout/screen';
import { Button } from '@/src/components/ui/button';
import { Chip, ChipScroller } from '@/src/components/ui/chip';
import { EmptyState } from '@/src/components/ui/empty-state';
import { useCatalog } from '@/src/hooks/queries/catalog';
import { hasRequiredRoles } from '@/src/lib/menu-import/columns';
import { parseMenuCsv, type ParseOptions } from '@/src/lib/menu-import/parse-menu-csv';
import type { SheetText } from '@/src/lib/menu-import/workbook';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';

import { ColumnAssignment } from './column-assignment';
import { ImportPreview } from './import-preview';

interface SheetReviewProps {
  sheets: SheetText[];
  onBack(): void;
  onFinish(): void;
}

/** Shows the preview, after asking for the columns if the header is not recognized. */
export function SheetReview({ sheets, onBack, onFinish }: SheetReviewProps): ReactNode {
  const catalog = useCatalog();
  const { currency, locale } = useDisplaySettings();
  const [sheet, setSheet] = useState(sheets[0]);
  const [options, setOptions] = useState<ParseOptions>({});
  const parsedMenu = useMemo(
    () => parseMenuCsv(sheet?.text ?? '', currency, locale, options),
    [sheet, currency, locale, options],
  );
  const { columns, rowErrors } = parsedMenu;
  const canPreview = hasRequiredRoles(columns.map(({ role }) => role));
  const [isAssigning, setIsAssigning] = useState(!canPreview);
  const changeOptions = (changes: ParseOptions): void => setOptions({ ...options, ...changes });

  function selectSheet(selectedSheet: SheetText): void {
    setSheet(selectedSheet);
    setOptions({});
  }

  const sheetChips = sheets.length > 1 && (
    <ChipScroller>
      {sheets.map((otherSheet) => (
        <Chip
          key={otherSheet.name}
          role="radio"
          label={otherSheet.name}
          isSelected={otherSheet === sheet}
          onPress={() => selectSheet(otherSheet)}
        />
      ))}
    </ChipScroller>
  );

  if (columns.length === 0) {
    return (
      <Screen title="Import menu" onBack={onBack}>
        {sheetChips}
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="This can’t be imported"
          message={rowErrors[0]?.message}
        >
          <Button label="Try something else" variant="secondary" onPress={onBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (isAssigning || !canPreview) {
    return (
      <Screen title="Columns" onBack={canPreview ? () => setIsAssigning(false) : onBack}>
        {sheetChips}
        <ColumnAssignment
          columns={columns}
          errorMessage={canPreview ? undefined : rowErrors[0]?.message}
          onChange={(roles) => changeOptions({ roles })}
          onDone={() => setIsAssigning(false)}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Import menu" onBack={onBack}>
      {sheetChips}
      {catalog ? (
        <ImportPreview
          key={sheet?.name}
          parsedMenu={parsedMenu}
          catalog={catalog}
          onChangeOptions={changeOptions}
          onChangeColumns={() => setIsAssigning(true)}
          onFinish={onFinish}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
