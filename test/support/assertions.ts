import { waitFor } from '@testing-library/react-native';

import { backend } from './shared-backend';

/** Waits until the stored record has `expectedFields`. */
export function expectRecord(collectionName, id, expectedFields) {
  return waitFor(async () =>
    expect(await backend.getRecord(collectionName, id)).toMatchObject(expectedFields),
  );
}

/** Waits until the account's stored records are exactly those of `expectedRecords`. */
export function expectRecords(collectionName, account, expectedRecords) {
  return waitFor(async () =>
    expect(await backend.listRecords(collectionName, account)).toMatchObject(expectedRecords),
  );
}
