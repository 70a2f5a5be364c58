import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { TextField } from '@/src/components/form/text-field';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { Button } from '@/src/components/ui/button';
import { Card } from '@/src/components/ui/card';
import { Notice } from '@/src/components/ui/notice';
import { Typography } from '@/src/components/ui/typography';
import { MAX_IMPORT_BYTES, MEGABYTE } from '@/src/lib/limits';

import type { SheetSource } from './use-sheet-source';

/** This must be rendered inside a `FormProvider` whose form has the field `pastedText`. */
export function SheetSourceForm({ sheetSource }: { sheetSource: SheetSource }): ReactNode {
  const pastedText: string = useWatch({ name: 'pastedText' });
  const footer = (
    <>
      {sheetSource.errorMessage !== undefined && (
        <Notice tone="error" message={sheetSource.errorMessage} />
      )}
      {pastedText.trim() !== '' && (
        <Button
          label="Preview pasted rows"
          onPress={() => sheetSource.readPastedText(pastedText)}
        />
      )}
      <Button
        label="Choose a file"
        variant={pastedText.trim() === '' ? 'primary' : 'link'}
        isLoading={sheetSource.isReading}
        onPress={sheetSource.chooseFile}
      />
    </>
  );

  return (
    <ScrollContent footer={footer}>
      <Card
        icon="document-attach-outline"
        title="From a file"
        detail={`Excel or CSV, up to ${MAX_IMPORT_BYTES / MEGABYTE} MB`}
      >
        <Typography>
          Use an export from Square, Toast, Clover or Loyverse, or your own sheet with names and
          prices.
        </Typography>
        <Typography>You see a preview first, and can undo the import afterwards.</Typography>
      </Card>
      <Card
        icon="clipboard-outline"
        title="Or paste it"
        detail="From a spreadsheet, or a note with one dish a line"
      >
        <TextField
          name="pastedText"
          label="Pasted rows"
          isLabelHidden
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          placeholder={'Starters\nTomato soup 6.50'}
        />
      </Card>
    </ScrollContent>
  );
}
