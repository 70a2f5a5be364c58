import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/src/components/ui/button';
import { useDefaultMessage } from '@/src/hooks/use-default-message';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { usePageUrl } from '@/src/hooks/use-page-url';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useServices } from '@/src/providers/services-provider';
import type { Promotion } from '@/src/types/promotion';

export function ShareButton({
  text,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { text: string }): ReactNode {
  const { shareService } = useServices();
  const { mutate } = useExclusiveMutation({
    mutationKey: ['share'],
    mutationFn: () => shareService.shareText(text),
  });
  return <Button isStretched onPress={mutate} {...buttonProps} />;
}

export function SharePromotionButton({
  promotion,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { promotion: Promotion }): ReactNode {
  const { title, body } = useDefaultMessage(promotion);
  const promotionUrl = usePageUrl(promotion.id);
  const text = compact([title, body, useRestaurant().isPagePublic && promotionUrl]).join('\n');
  return <ShareButton text={text} {...buttonProps} />;
}
