import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadingScreen } from '@/src/components/layout/loading-state';
import { RecordLoader } from '@/src/components/layout/record-loader';
import { PushComposer } from '@/src/components/pushes/push-composer';
import { usePromotion } from '@/src/hooks/queries/promotions';
import { useScheduledPushes } from '@/src/hooks/queries/pushes';
import { useLastDefined } from '@/src/hooks/use-last-defined';
import { parsePromotionKind } from '@/src/lib/promotions/kinds';

export default function NewPushRoute(): ReactNode {
  const {
    kind,
    id = 'none',
    requestId,
  } = useLocalSearchParams<{ kind?: string; id?: string; requestId?: string }>();
  const promotion = usePromotion(parsePromotionKind(kind) ?? 'offer', id);
  const scheduledPushes = useScheduledPushes();
  // `editedPush` keeps its last value, because the server deletes the record when it sends the push.
  const editedPush = useLastDefined(scheduledPushes?.find((push) => push.requestId === requestId));
  if (requestId && !scheduledPushes) return <LoadingScreen title="Send a push" />;

  return (
    <RecordLoader title="Send a push" recordName="promotion" id={id} liveRecord={promotion}>
      {({ record, isDeleted }) =>
        record && (
          <PushComposer
            key={editedPush?.id}
            promotion={record}
            editedPush={editedPush}
            isDeleted={isDeleted}
          />
        )
      }
    </RecordLoader>
  );
}
