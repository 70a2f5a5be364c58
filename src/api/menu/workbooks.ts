import { Bytes } from 'firebase/firestore';

import { callFunction } from '@/src/api/callables';
import type { ApiClient } from '@/src/api/client';
import type { Worksheet } from '@/src/types/menu';

export function fetchWorksheets(
  client: ApiClient,
  workbookBytes: Uint8Array,
): Promise<Worksheet[]> {
  return callFunction(client, 'readWorkbook', {
    base64: Bytes.fromUint8Array(workbookBytes).toBase64(),
  });
}
