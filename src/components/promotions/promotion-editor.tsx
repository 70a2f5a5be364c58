import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { EditorScreen } from '@/src/components/form/editor-screen';
import { LoadingScreen } from '@/src/components/layout/loading-state';
import { MissingRecordScreen } from '@/src/components/layout/missing-record-screen';
import { DraftRestaurantNotice } from '@/src/components/profile/draft-restaurant-notice';
import { Notice } from '@/src/components/ui/notice';
import { RowGroup } from '@/src/components/ui/row-group';
import { usePromotion } from '@/src/hooks/promotions/use-promotion';
import { usePromotionEditor } from '@/src/hooks/promotions/use-promotion-editor';
import { useSummaryContext } from '@/src/hooks/promotions/use-summary-context';
import { useMenu } from '@/src/hooks/use-catalog';
import { useLastDefined } from '@/src/hooks/use-last-defined';
import type { PromotionFormDefinition } from '@/src/lib/promotions/forms/form-definition';
import { KIND_NAMES } from '@/src/lib/promotions/labels';
import { getPromotionStatus } from '@/src/lib/promotions/status';
import type { Menu } from '@/src/types/menu';
import type { PromotionByKind, PromotionKind } from '@/src/types/promotion';

import { DeletePromotionButton, PromotionActions } from './promotion-actions';
import { PromotionRow } from './promotion-row';
import { PublishBar } from './publish-bar';

interface PromotionEditorProps<TKind extends PromotionKind, TValues> {
  definition: PromotionFormDefinition<TKind, TValues>;
  Fields: ComponentType<{ menu: Menu }>;
}

interface LoadedProps<TKind extends PromotionKind> {
  title: string;
  menu: Menu;
  promotion: PromotionByKind[TKind] | undefined;
  isDeleted: boolean;
}

function PromotionForm<TKind extends PromotionKind, TValues extends FieldValues>({
  definition,
  Fields,
  title,
  menu,
  promotion,
  isDeleted,
}: PromotionEditorProps<TKind, TValues> & LoadedProps<TKind>): ReactNode {
  const { editor, saveChanges, publishPromotion } = usePromotionEditor(definition, promotion);
  const context = useSummaryContext(promotion ? [promotion] : []);
  const status = promotion ? getPromotionStatus(promotion, context.now) : 'draft';

  return (
    <EditorScreen
      title={status === 'cancelled' ? 'Event' : title}
      editor={editor}
      isDeleted={isDeleted}
      footer={
        status !== 'cancelled' && (
          <PublishBar status={status} onSave={saveChanges} onPublish={publishPromotion} />
        )
      }
    >
      <DraftRestaurantNotice />
      {promotion && <PromotionActions editor={editor} promotion={promotion} now={context.now} />}
      {promotion?.status === 'cancelled' ? (
        <>
          <RowGroup>
            <PromotionRow promotion={promotion} context={context} isReadOnly />
          </RowGroup>
          <Notice message="A cancelled event can’t be changed. Duplicate it to hold it another time." />
        </>
      ) : (
        <Fields menu={menu} />
      )}
      {promotion && <DeletePromotionButton editor={editor} promotion={promotion} />}
    </EditorScreen>
  );
}

/** Edits the record named by the route's `id` parameter, or a new one without it. */
export function PromotionEditor<TKind extends PromotionKind, TValues extends FieldValues>(
  props: PromotionEditorProps<TKind, TValues>,
): ReactNode {
  const { kind } = props.definition;
  const { id } = useLocalSearchParams<{ id?: string }>();
  const menu = useMenu();
  const { promotion: livePromotion, isLoading } = usePromotion(kind, id);
  const promotion = useLastDefined(livePromotion);
  const title = `${id ? 'Edit' : 'New'} ${KIND_NAMES[kind]}`;

  if (!menu || (isLoading && !promotion)) return <LoadingScreen title={title} />;
  if (id && !promotion) return <MissingRecordScreen recordName={KIND_NAMES[kind]} />;
  return (
    <PromotionForm
      key={id}
      {...props}
      title={title}
      menu={menu}
      promotion={promotion}
      isDeleted={promotion !== livePromotion}
    />
  );
}
