import { useMutation } from '@tanstack/react-query';

import { fetchWorksheets } from '@/src/api/menu/workbooks';
import { getErrorMessage } from '@/src/lib/error-messages';
import { assertImportSize } from '@/src/lib/menu-import/sheet-limits';
import { convertWorksheets, type SheetText } from '@/src/lib/menu-import/workbook';
import { useApiClient } from '@/src/providers/account-provider';
import { useServices } from '@/src/providers/services-provider';

export interface SheetSource {
  /** A workbook can give several sheets. This is undefined until the owner has chosen a source. */
  sheets: SheetText[] | undefined;
  isReading: boolean;
  errorMessage: string | undefined;
  chooseFile(): void;
  readPastedText(text: string): void;
  clearSheets(): void;
}

export function useSheetSource(): SheetSource {
  const client = useApiClient();
  const { fileService } = useServices();

  async function readPickedFile(): Promise<SheetText[] | undefined> {
    const file = await fileService.pickFile();
    if (!file) return undefined;
    assertImportSize(file.size);
    const bytes = new Uint8Array(await file.arrayBuffer());
    if (/\.xls[xm]$/i.test(file.name)) {
      return convertWorksheets(await fetchWorksheets(client, bytes));
    }
    return [{ name: '', text: new TextDecoder().decode(bytes) }];
  }

  const { data, error, isPending, mutate, reset } = useMutation({
    meta: { showsErrorInline: true },
    mutationFn: async (pastedText: string | undefined) =>
      pastedText === undefined ? readPickedFile() : [{ name: '', text: pastedText }],
  });

  return {
    sheets: data,
    isReading: isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
    chooseFile: () => mutate(undefined),
    readPastedText: mutate,
    clearSheets: reset,
  };
}
