import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordLoader } from '@/src/components/layout/record-loader';
import { PushComposer } from '@/src/components/pushes/push-composer';
import { usePromotion } from '@/src/hooks/queries/promotions';
import { parsePromotionKind } from '@/src/lib/promotions/kinds';

export default function NewPushRoute(): ReactNode {
  const { kind, id = 'none' } = useLocalSearchParams<{ kind?: string; id?: string }>();
  const promotion = usePromotion(parsePromotionKind(kind) ?? 'offer', id);

  return (
    <RecordLoader title="Send a push" recordName="promotion" id={id} liveRecord={promotion}>
      {({ record, isDeleted }) =>
        record && <PushComposer promotion={record} isDeleted={isDeleted} />
      }
    </RecordLoader>
  );
}
