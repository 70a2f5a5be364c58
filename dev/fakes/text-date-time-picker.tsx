import { isMatch } from 'date-fns/isMatch';
import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native-paper';

import { BottomSheet } from '@/src/components/ui/bottom-sheet';
import { Button } from '@/src/components/ui/button';
import type { DateTimePickerProps } from '@/src/services/services';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the native pickers, which run neither in a browser nor under Jest. */
export function TextDateTimePicker({
  title,
  mode,
  value,
  onSelect,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(value);
  const format = FORMATS[mode];
  const isValid = text.length === format.length && isMatch(text, format);
  return (
    <BottomSheet title={title} isVisible onDismiss={onDismiss}>
      <TextInput
        mode="outlined"
        label={format}
        aria-label="New value"
        value={text}
        onChangeText={setText}
      />
      <Button label="Set" isDisabled={!isValid} onPress={() => onSelect(text)} />
    </BottomSheet>
  );
}
