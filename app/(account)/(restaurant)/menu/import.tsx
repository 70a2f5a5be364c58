import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Screen } from '@/src/components/layout/screen';
import { SheetReview } from '@/src/components/menu-import/sheet-review';
import { SheetSourceForm } from '@/src/components/menu-import/sheet-source-form';
import { useImportNavigation } from '@/src/components/menu-import/use-import-navigation';
import { useSheetSource } from '@/src/components/menu-import/use-sheet-source';

export default function ImportRoute(): ReactNode {
  const sheetSource = useSheetSource();
  // The route owns `form`, so that `pastedText` survives while `SheetReview` replaces the input.
  const form = useForm({ defaultValues: { pastedText: '' } });
  const finishImport = useImportNavigation(sheetSource, form.formState.isDirty);

  if (sheetSource.sheets) {
    return (
      <SheetReview
        sheets={sheetSource.sheets}
        onBack={sheetSource.clearSheets}
        onFinish={finishImport}
      />
    );
  }
  return (
    <Screen title="Import menu">
      <FormProvider {...form}>
        <SheetSourceForm sheetSource={sheetSource} />
      </FormProvider>
    </Screen>
  );
}
