import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { changePassword } from '@/src/api/auth';
import { PasswordField } from '@/src/components/form/credential-fields';
import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { Button } from '@/src/components/ui/button';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { useAccountBack } from '@/src/hooks/profile/use-account-back';
import { passwordChangeSchema } from '@/src/lib/credentials';
import { MIN_PASSWORD_LENGTH } from '@/src/lib/limits';
import { useFirebase } from '@/src/providers/services-provider';
import { useFeedback, useIsOffline } from '@/src/providers/state-provider';

export default function ChangePasswordRoute(): ReactNode {
  const { auth } = useFirebase();
  const { showToast } = useFeedback();
  const goBack = useAccountBack();
  const isOffline = useIsOffline();
  const { form, pendingAction, submitForm } = useValidatedForm(
    { password: '', newPassword: '' },
    () => passwordChangeSchema,
  );

  function submitChange(): void {
    submitForm('changePassword', async (passwordChange) => {
      await changePassword(auth, passwordChange);
      showToast('Password changed');
      goBack();
    });
  }

  return (
    <Screen title="Change password" onBack={goBack}>
      <FormProvider {...form}>
        <ScrollContent
          footer={
            <Button
              label="Save password"
              isLoading={pendingAction !== undefined}
              isDisabled={isOffline}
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
