import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { WriteButton } from '@/src/components/form/write-buttons';
import { SharePromotionButton } from '@/src/components/sharing/share-buttons';
import { Button, ButtonRow } from '@/src/components/ui/button';
import { isPushable } from '@/src/lib/promotions/status';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import type { Promotion } from '@/src/types/promotion';

import { getComposerRoute, getShareRoute } from './routes';

/** This replaces `PublishBar` for a published promotion until the owner edits it. */
export function PromoteBar({ promotion, now }: { promotion: Promotion; now: Date }): ReactNode {
  const router = useRouter();
  const { isPagePublic } = useRestaurant();
  const canPush = isPushable(promotion, now);
  const shareProps = {
    label: 'Share',
    icon: 'share-outline',
    variant: canPush ? 'secondary' : 'primary',
    isStretched: true,
  } as const;

  return (
    <ButtonRow>
      {isPagePublic ? (
        <SharePromotionButton {...shareProps} promotion={promotion} />
      ) : (
        <Button {...shareProps} onPress={() => router.navigate(getShareRoute(promotion))} />
      )}
      {canPush && (
        <WriteButton
          label="Promote"
          icon="notifications-outline"
          isStretched
          onPress={() => router.navigate(getComposerRoute(promotion.kind, promotion.id))}
        />
      )}
    </ButtonRow>
  );
}
