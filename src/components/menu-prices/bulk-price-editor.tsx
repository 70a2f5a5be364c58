import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { FlatList } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BottomActionBar, useCaretOffset } from '@/src/components/layout/bottom-action-bar';
import { PreviewRow } from '@/src/components/menu/preview-row';
import { Button, ButtonRow } from '@/src/components/ui/button';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { Notice } from '@/src/components/ui/notice';
import { PriceText } from '@/src/components/ui/price-text';
import type { Catalog } from '@/src/hooks/queries/catalog';
import type { PriceAdjustment, PriceChange } from '@/src/lib/menu/bulk-prices';
import { formatCount } from '@/src/lib/text';
import { useIsOffline } from '@/src/providers/state-provider';

import { PriceAdjustmentFields } from './price-adjustment-fields';
import { useBulkPrices } from './use-bulk-prices';

const DEFAULT_ADJUSTMENT: PriceAdjustment = {
  categoryId: '',
  direction: 'raise',
  unit: 'percent',
  value: '',
  roundingStep: '1',
};

function PriceChangeRow({ item, newPriceCents, errorMessage }: PriceChange): ReactNode {
  return (
    <PreviewRow title={item.name} errorMessage={errorMessage && `Not changed. ${errorMessage}.`}>
      <PriceText
        priceCents={errorMessage ? item.priceCents : newPriceCents}
        previousPriceCents={item.priceCents}
      />
    </PreviewRow>
  );
}

export function BulkPriceEditor({ catalog }: { catalog: Catalog }): ReactNode {
  const router = useRouter();
  const caretOffset = useCaretOffset();
  const isOffline = useIsOffline();
  const form = useForm({ defaultValues: DEFAULT_ADJUSTMENT });
  const adjustment = useWatch({ control: form.control }) as PriceAdjustment;
  const { changes, validCount, isApplied, isSaving, applyChanges, undoChanges } = useBulkPrices(
    catalog,
    adjustment,
  );
  const priceCountLabel = formatCount(validCount, 'price');

  return (
    <FormProvider {...form}>
      <FlatList
        {...LIST_PROPS}
        data={changes}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: change }) => <PriceChangeRow {...change} />}
        renderScrollComponent={(scrollProps) => (
          <KeyboardAwareScrollView {...scrollProps} bottomOffset={caretOffset} />
        )}
        ListHeaderComponent={
          isApplied ? (
            <Notice tone="success" message={`${priceCountLabel} changed`} />
          ) : (
            <PriceAdjustmentFields categories={catalog.menu.categories} adjustment={adjustment} />
          )
        }
      />
      <BottomActionBar>
        {isApplied ? (
          <ButtonRow>
            <Button
              label="Undo"
              variant="secondary"
              isStretched
              isLoading={isSaving}
              isDisabled={isOffline}
              onPress={undoChanges}
            />
            <Button label="Done" isStretched onPress={() => router.dismissTo('/menu')} />
          </ButtonRow>
        ) : (
          <Button
            label={validCount > 0 ? `Change ${priceCountLabel}` : 'Change prices'}
            isLoading={isSaving}
            isDisabled={isOffline || validCount === 0}
            onPress={applyChanges}
          />
        )}
      </BottomActionBar>
    </FormProvider>
  );
}
