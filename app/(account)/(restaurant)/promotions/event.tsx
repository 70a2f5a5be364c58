import type { ReactNode } from 'react';

import { EventFields } from '@/src/components/promotions/event-fields';
import { PromotionEditor } from '@/src/components/promotions/promotion-editor';
import { eventForm } from '@/src/lib/promotions/forms/event-form';

export default function EventRoute(): ReactNode {
  return <PromotionEditor formDefinition={eventForm} Fields={EventFields} />;
}
