import { memo, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PercentField, PriceField } from '@/src/components/form/number-fields';
import { PriceText } from '@/src/components/ui/price-text';
import { SegmentedControl } from '@/src/components/ui/segmented-control';
import { TextLink } from '@/src/components/ui/text-link';
import { Typography } from '@/src/components/ui/typography';
import { SHOULD_DIRTY } from '@/src/hooks/forms/use-validated-form';
import { formatPriceInput } from '@/src/lib/money/format-price';
import {
  previewHappyPrice,
  resolveEntry,
  type HappyHourEntry,
} from '@/src/lib/promotions/forms/happy-hour-entry';
import type { HappyHourFormValues } from '@/src/lib/promotions/forms/happy-hour-form';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { commonStyles, spacing } from '@/src/theme';
import type { Option } from '@/src/types/display';
import type { MenuItem } from '@/src/types/menu';

const OVERRIDE_OPTIONS: Option<HappyHourEntry['mode']>[] = [
  { value: 'percent', label: 'Own percent' },
  { value: 'price', label: 'Special price' },
];

interface HappyHourEntryRowProps extends HappyHourEntry {
  item: MenuItem;
  /** This is the entry's index in the form's `entries`. */
  index: number;
}

export const HappyHourEntryRow = memo(function HappyHourEntryRow({
  item,
  index,
  ...entry
}: HappyHourEntryRowProps): ReactNode {
  const moneySettings = useDisplaySettings();
  const { control, setValue } = useFormContext<HappyHourFormValues>();
  const [sharedMode, sharedPercent, sharedPrice] = useWatch({
    control,
    name: ['sharedMode', 'sharedPercent', 'sharedPrice'],
  });
  const resolvedEntry = resolveEntry(entry, { sharedMode, sharedPercent, sharedPrice });
  const happyPrice = previewHappyPrice(resolvedEntry, item, moneySettings) ?? item.priceCents;
  const valueName = `entries.${index}.value` as const;

  function changeMode(mode: HappyHourEntry['mode']): void {
    const initialValues = {
      shared: '',
      percent: sharedPercent,
      price: formatPriceInput(happyPrice, moneySettings),
    };
    setValue(
      `entries.${index}`,
      { itemId: item.id, mode, value: initialValues[mode] },
      SHOULD_DIRTY,
    );
  }

  return (
    <View style={styles.entry}>
      <View style={commonStyles.row}>
        <View style={commonStyles.fill}>
          <Typography variant="rowTitle">{item.name}</Typography>
          <PriceText priceCents={happyPrice} previousPriceCents={item.priceCents} />
        </View>
        {entry.mode === 'shared' ? (
          <TextLink
            label="Change"
            accessibilityLabel={`Set a different discount for ${item.name}`}
            onPress={() => changeMode('price')}
          />
        ) : (
          <TextLink
            label="Reset"
            accessibilityLabel={`Use the shared discount for ${item.name}`}
            onPress={() => changeMode('shared')}
          />
        )}
      </View>
      {entry.mode !== 'shared' && (
        <SegmentedControl options={OVERRIDE_OPTIONS} value={entry.mode} onChange={changeMode} />
      )}
      {entry.mode === 'percent' && (
        <PercentField name={valueName} label={`${item.name} percent`} isLabelHidden />
      )}
      {entry.mode === 'price' && (
        <PriceField name={valueName} label={`${item.name} special price`} isLabelHidden />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { ...commonStyles.divided, gap: spacing.sm, paddingBottom: spacing.md },
});
