import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { requestEmailChange } from '@/src/api/auth';
import { EmailField, PasswordField } from '@/src/components/form/credential-fields';
import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { useAccountBack } from '@/src/hooks/profile/use-account-back';
import { createEmailChangeSchema } from '@/src/lib/credentials';
import { useAccount } from '@/src/providers/account-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useIsOffline } from '@/src/providers/state-provider';

export default function ChangeEmailRoute(): ReactNode {
  const { auth } = useFirebase();
  const account = useAccount();
  const goBack = useAccountBack();
  const isOffline = useIsOffline();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const { form, pendingAction, submitForm } = useValidatedForm({ email: '', password: '' }, () =>
    createEmailChangeSchema(account.email),
  );

  function submitChange(): void {
    submitForm('changeEmail', async (credentials) => {
      await requestEmailChange(auth, credentials);
      setRequestedEmail(credentials.email);
    });
  }

  return (
    <Screen title="Change e-mail" onBack={goBack}>
      {requestedEmail ? (
        <EmptyState
          icon="mail-unread-outline"
          title="Check your inbox"
          message={`Open the link sent to ${requestedEmail}, then sign in again with that address. No link arrives if it already has an account.`}
        >
          <Button label="Done" onPress={goBack} />
        </EmptyState>
      ) : (
        <FormProvider {...form}>
          <ScrollContent
            footer={
              <Button
                label="Send confirmation link"
                isLoading={pendingAction !== undefined}
                isDisabled={isOffline}
                onPress={submitChange}
              />
            }
          >
            <AppText>{`You sign in with ${account.email} until you confirm the new address.`}</AppText>
            <EmailField label="New e-mail" />
            <PasswordField onSubmitEditing={submitChange} />
          </ScrollContent>
        </FormProvider>
      )}
    </Screen>
  );
}
