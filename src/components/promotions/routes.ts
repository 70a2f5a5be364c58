import type { Href } from 'expo-router';

import type { Promotion, PromotionKind } from '@/src/types/promotion';

const EDITOR_PATHS = {
  offer: '/promotions/offer',
  event: '/promotions/event',
  happyHour: '/promotions/happy-hour',
} as const;

/** Without `id`, the editor creates a record. */
export function getEditorRoute(kind: PromotionKind, id?: string): Href {
  return { pathname: EDITOR_PATHS[kind], params: id ? { id } : {} };
}

/** With `requestId`, the composer edits that scheduled push. */
export function getComposerRoute(kind: PromotionKind, id: string, requestId?: string): Href {
  return { pathname: '/pushes/new', params: { kind, id, ...(requestId && { requestId }) } };
}

export function getShareRoute({ kind, id }: Promotion): Href {
  return { pathname: '/share', params: { kind, id } };
}
