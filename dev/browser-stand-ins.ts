import { getDocumentAsync } from 'expo-document-picker';

import { ConnectionError, PhotoMissingError } from '@/src/lib/errors';
import type { FileService } from '@/src/services/file-service';
import type { FileUploader } from '@/src/services/media-store';
import type { NetworkMonitor } from '@/src/services/network-monitor';
import type { ShareService } from '@/src/services/share-service';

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

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export const uploadBrowserFile: FileUploader = async (localUri, url, headers, onProgress) => {
  const file = await fetch(localUri).catch(() => {
    throw new PhotoMissingError();
  });
  const body = await file.blob();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new ConnectionError('POST uploadImage got no response.'));
    request.send(body);
  });
};

export const browserFileService: FileService = {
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

export const browserShareService: ShareService = {
  async shareText(text) {
    window.prompt('A phone opens its share sheet with this text:', text);
  },

  async printHtml(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
