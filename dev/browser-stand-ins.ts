import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/src/services/file-exchange';
import type { NetworkMonitor } from '@/src/services/network-monitor';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

export const browserFileExchange: FileExchange = {
  async pickFile() {
    const { assets } = await getDocumentAsync();
    return assets?.[0]?.file ?? null;
  },

  async shareCsv(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};
