import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native-paper';

import { TextField, type TextFieldProps } from './text-field';

export function EmailField(fieldProps: Partial<TextFieldProps>): ReactNode {
  return (
    <TextField
      name="email"
      label="E-mail"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      left={<TextInput.Icon icon="mail-outline" size={20} aria-hidden />}
      {...fieldProps}
    />
  );
}

export function PasswordField(fieldProps: Partial<TextFieldProps>): ReactNode {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <TextField
      name="password"
      label="Password"
      secureTextEntry={!isPasswordVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      left={<TextInput.Icon icon="lock-closed-outline" size={20} aria-hidden />}
      right={
        <TextInput.Icon
          icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={isPasswordVisible ? 'Hide password' : 'Show password'}
          forceTextInputFocus={false}
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
