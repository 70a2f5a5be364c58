import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { requestPasswordReset } from '@/src/api/auth';
import { AuthScreen } from '@/src/components/auth/auth-screen';
import { EmailField } from '@/src/components/form/credential-fields';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { passwordResetSchema } from '@/src/lib/credentials';
import { useFirebase } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';

export default function ResetPasswordRoute(): ReactNode {
  const router = useRouter();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { auth } = useFirebase();
  const { showToast } = useFeedback();
  const { form, pendingAction, submitForm } = useValidatedForm(
    { email },
    () => passwordResetSchema,
  );

  function submitEmail(): void {
    submitForm('reset', async (values) => {
      await requestPasswordReset(auth, values.email);
      showToast(`If ${values.email} has an account, a reset link is on its way.`);
      router.dismissTo('/welcome');
    });
  }

  return (
    <AuthScreen
      title="Reset your password"
      message="We will e-mail you a link for choosing a new one."
      form={form}
      submitLabel="Send reset link"
      isSubmitting={pendingAction !== undefined}
      onSubmit={submitEmail}
    >
      <EmailField returnKeyType="send" onSubmitEditing={submitEmail} />
    </AuthScreen>
  );
}
