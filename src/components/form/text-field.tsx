import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { Typography } from '@/src/components/ui/typography';
import { resetTapGuard } from '@/src/components/ui/use-tap-guard';
import { colors } from '@/src/lib/palette';
import { radius, sizes, typography } from '@/src/theme';

import { FieldFrame } from './field-frame';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  name: string;
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  /** This shows a character counter and, unlike `maxLength`, does not truncate pasted text. */
  counterLimit?: number;
  labelAccessory?: ReactNode;
}

export function TextField({
  name,
  label,
  isLabelHidden,
  hint,
  counterLimit,
  labelAccessory,
  style,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({ name });
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle(ref, () => inputRef.current);

  // On iOS, `selectTextOnFocus` applies to `focus()` but not to a tap (react-native#41988).
  function selectText(): void {
    if (inputProps.selectTextOnFocus && Platform.OS === 'ios') {
      inputRef.current?.setSelection(0, value.length);
    }
  }

  const counter = counterLimit !== undefined && (
    <Typography variant="detail" color={value.length > counterLimit ? colors.error : undefined}>
      {`${value.length}/${counterLimit}`}
    </Typography>
  );

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      labelAccessory={labelAccessory ?? counter}
      hint={hint}
      error={fieldState.error?.message}
    >
      <TextInput
        ref={inputRef}
        mode="outlined"
        dense
        aria-label={label}
        value={value}
        onChangeText={(text) => {
          resetTapGuard();
          onChange(text);
          onChangeText?.(text);
        }}
        onFocus={selectText}
        onBlur={onBlur}
        error={fieldState.invalid}
        outlineColor={colors.track}
        placeholderTextColor={colors.placeholder}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline ? styles.multilineContent : styles.content}
        style={[typography.input, style]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  content: { minHeight: sizes.touchTarget },
  multilineContent: { minHeight: 84, maxHeight: 200, paddingTop: 10, paddingBottom: 10 },
});
