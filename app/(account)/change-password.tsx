import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { changePassword } from '@/src/api/auth';
import { useAccountBack } from '@/src/components/account/use-account-back';
import { PasswordField } from '@/src/components/form/credential-fields';
import { WriteButton } from '@/src/components/form/write-buttons';
import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { passwordChangeSchema, type PasswordChange } from '@/src/lib/credentials';
import { MIN_PASSWORD_LENGTH } from '@/src/lib/limits';
import { useApiClient } from '@/src/providers/account-provider';
import { useFeedback } from '@/src/providers/state-provider';

export default function ChangePasswordRoute(): ReactNode {
  const client = useApiClient();
  const { showToast } = useFeedback();
  const goBack = useAccountBack();
  const form = useValidatedForm(() => passwordChangeSchema, {
    defaultValues: { password: '', newPassword: '' },
  });
  const changeMutation = useExclusiveMutation({
    mutationKey: ['changePassword'],
    mutationFn: (passwordChange: PasswordChange) => changePassword(client, passwordChange),
    onSuccess: () => showToast('Password changed'),
  });
  const submitChange = form.handleSubmit((values) =>
    changeMutation.mutate(values, { onSuccess: goBack }),
  );

  return (
    <Screen title="Change password" onBack={goBack}>
      <FormProvider {...form}>
        <ScrollContent
          footer={
            <WriteButton
              label="Save password"
              isLoading={changeMutation.isPending}
              onPress={submitChange}
            />
          }
        >
          <PasswordField
            label="Current password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <PasswordField
            name="newPassword"
            label="New password"
            autoComplete="new-password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other phones will be signed out.`}
            onSubmitEditing={submitChange}
          />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
