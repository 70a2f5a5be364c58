import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadingScreen } from '@/src/components/layout/loading-state';
import { MissingRecordScreen } from '@/src/components/layout/missing-record-screen';
import { PushComposer } from '@/src/components/pushes/push-composer';
import { usePromotion } from '@/src/hooks/promotions/use-promotion';
import { useMenu } from '@/src/hooks/use-catalog';
import { useLastDefined } from '@/src/hooks/use-last-defined';
import { parsePromotionKind } from '@/src/lib/promotions/kinds';

export default function NewPushRoute(): ReactNode {
  const { kind, id } = useLocalSearchParams<{ kind?: string; id?: string }>();
  const { promotion: livePromotion, isLoading } = usePromotion(
    parsePromotionKind(kind) ?? 'offer',
    id,
  );
  const promotion = useLastDefined(livePromotion);
  // The prefilled message names the promotion's items.
  const menu = useMenu();

  if (!menu || (isLoading && !promotion)) return <LoadingScreen title="Send a push" />;
  if (!promotion) return <MissingRecordScreen recordName="promotion" />;
  return <PushComposer key={id} promotion={promotion} isDeleted={promotion !== livePromotion} />;
}
