import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Screen } from '@/src/components/layout/screen';
import { SheetReview } from '@/src/components/menu-import/sheet-review';
import { SheetSourceForm } from '@/src/components/menu-import/sheet-source-form';
import { useImportBackGuard } from '@/src/hooks/menu/use-import-back-guard';
import { useSheetSource } from '@/src/hooks/menu/use-sheet-source';

export default function ImportRoute(): ReactNode {
  const source = useSheetSource();
  // Held here, so that the pasted rows are still there after going back from the preview.
  const form = useForm({ defaultValues: { pastedText: '' } });
  useImportBackGuard(source, form.formState.isDirty);

  if (source.sheet) return <SheetReview initialSheet={source.sheet} onBack={source.clearSheet} />;
  return (
    <Screen title="Import menu">
      <FormProvider {...form}>
        <SheetSourceForm source={source} />
      </FormProvider>
    </Screen>
  );
}
