import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { signUp } from '@/src/api/auth';
import { CredentialsScreen } from '@/src/components/auth/credentials-screen';
import { EmailField, PasswordField } from '@/src/components/form/credential-fields';
import { Button } from '@/src/components/ui/button';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { signUpSchema, type Credentials } from '@/src/lib/credentials';
import { MIN_PASSWORD_LENGTH } from '@/src/lib/limits';
import { useAuthClient, useServices } from '@/src/providers/services-provider';

export default function SignUpRoute(): ReactNode {
  const client = useAuthClient();
  const { privacyPolicyUrl } = useServices();
  const form = useValidatedForm(() => signUpSchema, { defaultValues: { email: '', password: '' } });
  const signUpMutation = useExclusiveMutation({
    mutationKey: ['signUp'],
    mutationFn: (credentials: Credentials) => signUp(client, credentials),
  });
  const submitCredentials = form.handleSubmit((values) => signUpMutation.mutate(values));

  return (
    <CredentialsScreen
      title="Create your account"
      message="Next, you set up your restaurant in three short steps."
      form={form}
      submitLabel="Sign up"
      isSubmitting={signUpMutation.isPending}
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
    </CredentialsScreen>
  );
}
