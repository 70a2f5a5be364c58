import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'> & { name: string };

export interface FileService {
  /** Resolves to null if the owner cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareCsv(fileName: string, text: string): Promise<void>;
}

export const deviceFileService: FileService = {
  async pickFile() {
    // There is no `type` filter, because document providers give CSV files many different MIME
    // types.
    const { assets } = await getDocumentAsync();
    if (!assets?.[0]) return null;
    // The copy in the cache has a generated name, so `name` comes from the asset.
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, arrayBuffer: () => file.arrayBuffer() };
  },

  async shareCsv(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
