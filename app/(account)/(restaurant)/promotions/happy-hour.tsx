import type { ReactNode } from 'react';

import { HappyHourFields } from '@/src/components/promotions/happy-hour-fields';
import { PromotionEditor } from '@/src/components/promotions/promotion-editor';
import { happyHourForm } from '@/src/lib/promotions/forms/happy-hour-form';

export default function HappyHourRoute(): ReactNode {
  return <PromotionEditor formDefinition={happyHourForm} Fields={HappyHourFields} />;
}
