import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { signIn } from '@/src/api/auth';
import { AuthScreen } from '@/src/components/auth/auth-screen';
import { EmailField, PasswordField } from '@/src/components/form/credential-fields';
import { Button } from '@/src/components/ui/button';
import { Card } from '@/src/components/ui/card';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { signInSchema } from '@/src/lib/credentials';
import { useFirebase } from '@/src/providers/services-provider';

export default function WelcomeRoute(): ReactNode {
  const router = useRouter();
  const { auth } = useFirebase();
  const { form, pendingAction, submitForm } = useValidatedForm(
    { email: '', password: '' },
    () => signInSchema,
  );
  const submitCredentials = (): void =>
    submitForm('signIn', (credentials) => signIn(auth, credentials));
  const openWithEmail = (pathname: string): void =>
    router.navigate({ pathname, params: { email: form.getValues('email') } });

  return (
    <AuthScreen
      title="Welcome"
      message="Run your menu, offers and happy hours, and tell your followers."
      form={form}
      isTopLevel
      submitLabel="Sign in"
      isSubmitting={pendingAction !== undefined}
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
          onPress={() => openWithEmail('/reset-password')}
        />
      </View>
      <Card
        icon="storefront-outline"
        title="New to Platebell?"
        detail="Set up your restaurant in three steps"
      >
        <Button
          label="Create an account"
          variant="secondary"
          onPress={() => openWithEmail('/sign-up')}
        />
      </Card>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignItems: 'flex-end' },
});
