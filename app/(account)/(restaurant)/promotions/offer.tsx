import type { ReactNode } from 'react';

import { OfferFields } from '@/src/components/promotions/offer-fields';
import { PromotionEditor } from '@/src/components/promotions/promotion-editor';
import { offerForm } from '@/src/lib/promotions/forms/offer-form';

export default function OfferRoute(): ReactNode {
  return <PromotionEditor formDefinition={offerForm} Fields={OfferFields} />;
}
