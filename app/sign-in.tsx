import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { signIn } from '@/src/api/auth';
import { CredentialsScreen } from '@/src/components/auth/credentials-screen';
import { EmailField, PasswordField } from '@/src/components/form/credential-fields';
import { Button } from '@/src/components/ui/button';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { signInSchema, type Credentials } from '@/src/lib/credentials';
import { useAuthClient } from '@/src/providers/services-provider';

export default function SignInRoute(): ReactNode {
  const router = useRouter();
  const client = useAuthClient();
  const form = useValidatedForm(() => signInSchema, { defaultValues: { email: '', password: '' } });
  const signInMutation = useExclusiveMutation({
    mutationKey: ['signIn'],
    mutationFn: (credentials: Credentials) => signIn(client, credentials),
  });
  const submitCredentials = form.handleSubmit((values) => signInMutation.mutate(values));

  return (
    <CredentialsScreen
      title="Welcome back"
      message="Sign in to run your restaurant."
      form={form}
      submitLabel="Sign in"
      isSubmitting={signInMutation.isPending}
      onSubmit={submitCredentials}
    >
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField onSubmitEditing={submitCredentials} />
      <View style={styles.resetLink}>
        <Button
          label="Forgot your password?"
          variant="link"
          isCompact
          onPress={() =>
            router.navigate({
              pathname: '/reset-password',
              params: { email: form.getValues('email') },
            })
          }
        />
      </View>
    </CredentialsScreen>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignItems: 'flex-end' },
});
