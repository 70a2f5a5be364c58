import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { requestPasswordReset } from '@/src/api/auth';
import { CredentialsScreen } from '@/src/components/auth/credentials-screen';
import { EmailField } from '@/src/components/form/credential-fields';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { passwordResetSchema } from '@/src/lib/credentials';
import { useAuthClient } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';

export default function ResetPasswordRoute(): ReactNode {
  const router = useRouter();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const client = useAuthClient();
  const { showToast } = useFeedback();
  const form = useValidatedForm(() => passwordResetSchema, { defaultValues: { email } });
  const resetMutation = useExclusiveMutation({
    mutationKey: ['resetPassword'],
    mutationFn: (typedEmail: string) => requestPasswordReset(client, typedEmail),
    onSuccess(_result, typedEmail) {
      showToast(`If ${typedEmail} has an account, a reset link is on its way.`);
      router.dismissTo('/sign-in');
    },
  });
  const submitEmail = form.handleSubmit((values) => resetMutation.mutate(values.email));

  return (
    <CredentialsScreen
      title="Reset your password"
      message="We will e-mail you a link for choosing a new one."
      form={form}
      submitLabel="Send reset link"
      isSubmitting={resetMutation.isPending}
      onSubmit={submitEmail}
    >
      <EmailField returnKeyType="send" onSubmitEditing={submitEmail} />
    </CredentialsScreen>
  );
}
