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

/** Needs a form with the field `pastedText`. */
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
        detail={`CSV or TSV, up to ${MAX_IMPORT_BYTES / MEGABYTE} MB`}
      >
        <Typography>
          Use an export from Square or Toast, or your own sheet with Name and Price columns.
          Category and Description are optional.
        </Typography>
        <Typography>
          You see a preview first. Items you already have are updated, and keep their photos.
        </Typography>
      </Card>
      <Card icon="clipboard-outline" title="Or paste rows" detail="Copy them from any spreadsheet">
        <TextField
          name="pastedText"
          label="Pasted rows"
          isLabelHidden
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          placeholder={'Name, Price\nTomato soup, 6.50'}
        />
      </Card>
    </ScrollContent>
  );
}
