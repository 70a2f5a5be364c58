import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { DraftRestaurantNotice } from '@/src/components/profile/draft-restaurant-notice';
import { PageLinkCard } from '@/src/components/sharing/page-link-card';
import { PageToggle } from '@/src/components/sharing/page-toggle';
import { ShareButton, SharePromotionButton } from '@/src/components/sharing/share-buttons';
import { Card } from '@/src/components/ui/card';
import { ListRow } from '@/src/components/ui/list-row';
import { RowGroup } from '@/src/components/ui/row-group';
import { usePromotion } from '@/src/hooks/queries/promotions';
import { usePageUrl } from '@/src/hooks/use-page-url';
import { KIND_NAMES, parsePromotionKind } from '@/src/lib/promotions/kinds';
import { useRestaurant } from '@/src/providers/restaurant-provider';

/** With the parameters `kind` and `id`, the main button shares that promotion instead of the page. */
export default function ShareRoute(): ReactNode {
  const router = useRouter();
  const { name, isPagePublic } = useRestaurant();
  const { kind, id } = useLocalSearchParams<{ kind?: string; id?: string }>();
  const promotion = usePromotion(parsePromotionKind(kind) ?? 'offer', id);
  const pageUrl = usePageUrl();

  const footer = promotion ? (
    <SharePromotionButton
      promotion={promotion}
      label={isPagePublic ? `Share this ${KIND_NAMES[promotion.kind]}` : 'Share without a link'}
      variant={isPagePublic ? 'primary' : 'secondary'}
    />
  ) : (
    <ShareButton
      label="Share the link"
      text={`${name}: our menu, hours and offers\n${pageUrl}`}
      isDisabled={!isPagePublic}
    />
  );

  return (
    <Screen title="Share your restaurant">
      <ScrollContent footer={footer}>
        <DraftRestaurantNotice />
        <Card>
          <PageToggle />
        </Card>
        {isPagePublic ? (
          <PageLinkCard pageUrl={pageUrl} />
        ) : (
          <RowGroup>
            <ListRow
              icon="eye-outline"
              title="See it first"
              detail="Preview what diners would see"
              onPress={() => router.navigate('/preview')}
            />
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
