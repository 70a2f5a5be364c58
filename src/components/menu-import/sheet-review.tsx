import { useState, type ReactNode } from 'react';

import { LoadingState } from '@/src/components/layout/loading-state';
import { Screen } from '@/src/components/layout/screen';
import { IconButton } from '@/src/components/ui/icon-button';
import { useCatalog } from '@/src/hooks/queries/catalog';
import { hasRequiredColumns } from '@/src/lib/menu-csv/columns';
import type { Sheet } from '@/src/lib/menu-csv/sheet';

import { ColumnAssignment } from './column-assignment';
import { ImportPreview } from './import-preview';

/** Shows the preview, after asking for the columns if the header was not recognized. */
export function SheetReview({
  initialSheet,
  onBack,
  onFinish,
}: {
  initialSheet: Sheet;
  onBack(): void;
  onFinish(): void;
}): ReactNode {
  const catalog = useCatalog();
  const [sheet, setSheet] = useState(initialSheet);
  const canPreview = hasRequiredColumns(sheet.layout.columns);
  const [isAssigning, setIsAssigning] = useState(!canPreview);

  function showPreview(assignedSheet: Sheet): void {
    setSheet(assignedSheet);
    setIsAssigning(false);
  }

  if (isAssigning) {
    return (
      <Screen title="Columns" onBack={canPreview ? () => setIsAssigning(false) : onBack}>
        <ColumnAssignment sheet={sheet} onAssign={showPreview} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Preview"
      onBack={onBack}
      actions={
        <IconButton
          icon="grid-outline"
          label="Change columns"
          variant="raised"
          onPress={() => setIsAssigning(true)}
        />
      }
    >
      {catalog ? (
        <ImportPreview sheet={sheet} catalog={catalog} onFinish={onFinish} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
