import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { signUp } from '@/src/api/auth';
import { AuthScreen } from '@/src/components/auth/auth-screen';
import { EmailField, PasswordField } from '@/src/components/form/credential-fields';
import { Button } from '@/src/components/ui/button';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { signUpSchema } from '@/src/lib/credentials';
import { MIN_PASSWORD_LENGTH } from '@/src/lib/limits';
import { useFirebase, useServices } from '@/src/providers/services-provider';

export default function SignUpRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { auth } = useFirebase();
  const { privacyPolicyUrl } = useServices();
  const { form, pendingAction, submitForm } = useValidatedForm(
    { email, password: '' },
    () => signUpSchema,
  );
  const submitCredentials = (): void =>
    submitForm('signUp', (credentials) => signUp(auth, credentials));

  return (
    <AuthScreen
      title="Create your account"
      message="Next, you set up your restaurant in three short steps."
      form={form}
      submitLabel="Sign up"
      isSubmitting={pendingAction !== undefined}
      onSubmit={submitCredentials}
    >
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        onSubmitEditing={submitCredentials}
      />
      <Button
        label="Privacy policy"
        variant="link"
        onPress={() => Linking.openURL(privacyPolicyUrl)}
      />
    </AuthScreen>
  );
}
