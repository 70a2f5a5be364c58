import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { requestEmailChange } from '@/src/api/auth';
import { useAccountBack } from '@/src/components/account/use-account-back';
import { EmailField, PasswordField } from '@/src/components/form/credential-fields';
import { WriteButton } from '@/src/components/form/write-buttons';
import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { Typography } from '@/src/components/ui/typography';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { createEmailChangeSchema, type Credentials } from '@/src/lib/credentials';
import { useAccount, useApiClient } from '@/src/providers/account-provider';

export default function ChangeEmailRoute(): ReactNode {
  const client = useApiClient();
  const account = useAccount();
  const goBack = useAccountBack();
  const form = useValidatedForm(() => createEmailChangeSchema(account.email), {
    defaultValues: { email: '', password: '' },
  });
  const changeMutation = useExclusiveMutation({
    mutationKey: ['changeEmail'],
    mutationFn: (credentials: Credentials) => requestEmailChange(client, credentials),
  });
  const submitChange = form.handleSubmit((values) => changeMutation.mutate(values));

  return (
    <Screen title="Change e-mail" onBack={goBack}>
      {changeMutation.isSuccess ? (
        <EmptyState
          icon="mail-unread-outline"
          title="Check your inbox"
          message={`Open the link sent to ${changeMutation.variables.email}, then sign in again with that address. No link arrives if it already has an account.`}
        >
          <Button label="Done" onPress={goBack} />
        </EmptyState>
      ) : (
        <FormProvider {...form}>
          <ScrollContent
            footer={
              <WriteButton
                label="Send confirmation link"
                isLoading={changeMutation.isPending}
                onPress={submitChange}
              />
            }
          >
            <Typography>{`You sign in with ${account.email} until you confirm the new address.`}</Typography>
            <EmailField label="New e-mail" />
            <PasswordField onSubmitEditing={submitChange} />
          </ScrollContent>
        </FormProvider>
      )}
    </Screen>
  );
}
