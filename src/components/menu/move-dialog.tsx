import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/chip';
import { ChoiceDialog } from '@/src/components/ui/choice-dialog';
import { listCategoryOptions } from '@/src/lib/menu/categories';
import { formatCount } from '@/src/lib/text';
import { commonStyles } from '@/src/theme';
import type { MenuCategory } from '@/src/types/menu';

interface MoveDialogProps {
  dishCount: number;
  categories: MenuCategory[];
  confirmLabel: string;
  isVisible: boolean;
  /** `targetId` is undefined if the owner cancels. */
  onResolve(targetId: string | undefined): void;
}

export function MoveDialog({
  dishCount,
  categories,
  confirmLabel,
  isVisible,
  onResolve,
}: MoveDialogProps): ReactNode {
  const [selectedId, setSelectedId] = useState<string>();
  const options = listCategoryOptions(categories);
  const targetId = (options.find(({ value }) => value === selectedId) ?? options[0])?.value;

  return (
    <ChoiceDialog
      title={`Move ${formatCount(dishCount, 'item')}`}
      message="Choose the category to move to."
      options={[{ value: 'move', label: confirmLabel }]}
      isVisible={isVisible}
      onResolve={(choice) => onResolve(choice && targetId)}
    >
      <View style={commonStyles.wrappingRow}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === targetId}
            onPress={() => setSelectedId(value)}
          />
        ))}
      </View>
    </ChoiceDialog>
  );
}
