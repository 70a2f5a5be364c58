import AsyncStorage from '@react-native-async-storage/async-storage';

/** A stored value with no version, or with zustand's default of 0, is in format 1. */
export const STORAGE_VERSION = 2;

const ACCOUNT_KEY_PREFIX = 'account/';

export function getAccountKey(uid: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${uid}/${name}`;
}

/** Removes the lists and drafts of every account except `currentUid`. */
export async function removeOtherAccounts(currentUid: string | undefined): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const isCurrent = (key: string): boolean =>
    currentUid !== undefined && key.startsWith(getAccountKey(currentUid, ''));
  const staleKeys = keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX) && !isCurrent(key));
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}
