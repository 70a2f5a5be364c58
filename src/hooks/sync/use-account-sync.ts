import { useEffect, useRef } from 'react';

import {
  categoryList,
  lastPushList,
  menuItemList,
  ownerList,
  promotionLists,
  restaurantList,
} from '@/src/api/lists';
import { useFirebase } from '@/src/providers/services-provider';

import { useConnectionMonitor } from './use-connection-monitor';
import { useEmailSync } from './use-email-sync';
import { useList, useListSubscription } from './use-list';

/** The ID token outlives the account, so Firebase Auth would not notice for up to an hour. */
function useSignOutOnDeletion(): void {
  const { auth } = useFirebase();
  const ownerCount = useList(ownerList)?.length;
  const hasOwnerExisted = useRef(false);

  useEffect(() => {
    if (ownerCount === 1) hasOwnerExisted.current = true;
    if (ownerCount === 0 && hasOwnerExisted.current) void auth.signOut();
  }, [ownerCount, auth]);
}

/** Keeps the lists that every screen shares up to date while an owner is signed in. */
export function useAccountSync(): void {
  useListSubscription(ownerList);
  useListSubscription(restaurantList);
  useListSubscription(promotionLists.offer.unfinished);
  useListSubscription(promotionLists.event.unfinished);
  useListSubscription(promotionLists.happyHour.unfinished);
  useListSubscription(lastPushList);
  useListSubscription(categoryList);
  useListSubscription(menuItemList);
  useConnectionMonitor();
  useEmailSync();
  useSignOutOnDeletion();
}
