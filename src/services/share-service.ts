import { printAsync } from 'expo-print';
import { Share } from 'react-native';

import { getErrorCode } from '@/src/lib/errors';

export interface ShareService {
  shareText(text: string): Promise<void>;
  printHtml(html: string): Promise<void>;
}

export const deviceShareService: ShareService = {
  // A link is part of `message`, because Android ignores the `url` option.
  async shareText(text) {
    await Share.share({ message: text });
  },

  async printHtml(html) {
    await printAsync({ html }).catch((error) => {
      // On iOS, closing the print dialog rejects with this code.
      if (getErrorCode(error) !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
