import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/src/lib/error-messages';
import { assertImportSize, readSheet, type Sheet } from '@/src/lib/menu-csv/sheet';
import { useServices } from '@/src/providers/services-provider';

export interface SheetSource {
  sheet: Sheet | undefined;
  isReading: boolean;
  errorMessage: string | undefined;
  chooseFile(): void;
  readPastedText(text: string): void;
  clearSheet(): void;
}

export function useSheetSource(): SheetSource {
  const { fileService } = useServices();
  const { data, error, isPending, mutate, reset } = useMutation({
    meta: { showsErrorInline: true },
    mutationFn: async (readText: () => Promise<string | null> | string) => {
      const text = await readText();
      return text === null ? undefined : readSheet(text);
    },
  });

  async function readPickedFile(): Promise<string | null> {
    const file = await fileService.pickFile();
    if (!file) return null;
    assertImportSize(file.size);
    return new TextDecoder().decode(await file.arrayBuffer());
  }

  return {
    sheet: data,
    isReading: isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
    chooseFile: () => mutate(readPickedFile),
    readPastedText: (text) => mutate(() => text),
    clearSheet: reset,
  };
}
