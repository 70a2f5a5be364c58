import { upperFirst } from 'es-toolkit/string';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { EditorScreen } from '@/src/components/form/editor-screen';
import { RecordLoader } from '@/src/components/layout/record-loader';
import { DraftRestaurantNotice } from '@/src/components/profile/draft-restaurant-notice';
import { PromotionPushes } from '@/src/components/pushes/promotion-pushes';
import { Notice } from '@/src/components/ui/notice';
import { RowGroup } from '@/src/components/ui/row-group';
import { usePromotion } from '@/src/hooks/queries/promotions';
import { useSummaryContext } from '@/src/hooks/use-summary-context';
import type { PromotionFormDefinition } from '@/src/lib/promotions/forms/form-definition';
import { KIND_NAMES } from '@/src/lib/promotions/kinds';
import { getPromotionStatus, isPublishedAndUnfinished } from '@/src/lib/promotions/status';
import type { Menu } from '@/src/types/menu';
import type { PromotionByKind, PromotionKind } from '@/src/types/promotion';

import { PromoteBar } from './promote-bar';
import { DestructiveActions, PromotionActions } from './promotion-actions';
import { PromotionRow } from './promotion-row';
import { PublishBar } from './publish-bar';
import { usePromotionEditor } from './use-promotion-editor';

interface PromotionEditorProps<TKind extends PromotionKind, TValues> {
  formDefinition: PromotionFormDefinition<TKind, TValues>;
  Fields: ComponentType<{ menu: Menu }>;
}

interface LoadedProps<TKind extends PromotionKind> {
  title: string;
  menu: Menu;
  promotion: PromotionByKind[TKind] | undefined;
  isDeleted: boolean;
}

function PromotionForm<TKind extends PromotionKind, TValues extends FieldValues>({
  formDefinition,
  Fields,
  title,
  menu,
  promotion,
  isDeleted,
}: PromotionEditorProps<TKind, TValues> & LoadedProps<TKind>): ReactNode {
  const editor = usePromotionEditor(formDefinition, promotion);
  const summaryContext = useSummaryContext(promotion ? [promotion] : []);
  const status = promotion ? getPromotionStatus(promotion, summaryContext.now) : 'draft';

  function renderFooter(): ReactNode {
    if (status === 'cancelled') return null;
    if (
      promotion &&
      isPublishedAndUnfinished(promotion, summaryContext.now) &&
      !editor.form.formState.isDirty &&
      !editor.isSaving
    ) {
      return <PromoteBar promotion={promotion} now={summaryContext.now} />;
    }
    return <PublishBar editor={editor} status={status} summaryContext={summaryContext} />;
  }

  return (
    <EditorScreen title={title} editor={editor} isDeleted={isDeleted} footer={renderFooter()}>
      <DraftRestaurantNotice />
      {promotion && (
        <PromotionActions editor={editor} promotion={promotion} now={summaryContext.now} />
      )}
      {promotion?.status === 'cancelled' ? (
        <>
          <RowGroup>
            <PromotionRow promotion={promotion} summaryContext={summaryContext} isReadOnly />
          </RowGroup>
          <Notice message="A cancelled event can’t be changed. Duplicate it to hold it another time." />
        </>
      ) : (
        <Fields menu={menu} />
      )}
      {promotion && <PromotionPushes promotionId={promotion.id} now={summaryContext.now} />}
      {promotion && (
        <DestructiveActions editor={editor} promotion={promotion} now={summaryContext.now} />
      )}
    </EditorScreen>
  );
}

/** Edits the record named by the route's `id` parameter, or a new one without it. */
export function PromotionEditor<TKind extends PromotionKind, TValues extends FieldValues>(
  props: PromotionEditorProps<TKind, TValues>,
): ReactNode {
  const { kind } = props.formDefinition;
  const { id } = useLocalSearchParams<{ id?: string }>();
  const promotion = usePromotion(kind, id);
  const title = id ? upperFirst(KIND_NAMES[kind]) : `New ${KIND_NAMES[kind]}`;

  return (
    <RecordLoader title={title} recordName={KIND_NAMES[kind]} id={id} liveRecord={promotion}>
      {({ record, isDeleted, catalog }) => (
        <PromotionForm
          {...props}
          title={title}
          menu={catalog.menu}
          promotion={record}
          isDeleted={isDeleted}
        />
      )}
    </RecordLoader>
  );
}
