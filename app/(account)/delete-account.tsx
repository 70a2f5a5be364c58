import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { useAccountBack } from '@/src/components/account/use-account-back';
import { useAccountDeletion } from '@/src/components/account/use-account-deletion';
import { PasswordField } from '@/src/components/form/credential-fields';
import { TextField } from '@/src/components/form/text-field';
import { WriteButton } from '@/src/components/form/write-buttons';
import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { Notice } from '@/src/components/ui/notice';

export default function DeleteAccountRoute(): ReactNode {
  const { form, isPasswordRequired, isDeleting, submitDeletion } = useAccountDeletion();
  const goBack = useAccountBack();
  return (
    <Screen title="Delete account" onBack={goBack}>
      <FormProvider {...form}>
        <ScrollContent
          footer={
            <WriteButton
              label="Delete everything"
              variant="destructive"
              isLoading={isDeleting}
              onPress={submitDeletion}
            />
          }
        >
          <Notice
            tone="error"
            message="This permanently deletes your restaurant, menu, photos, promotions, followers and sign-in. It can’t be undone."
          />
          <TextField
            name="confirmation"
            label="Type DELETE to confirm"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {isPasswordRequired && (
            <PasswordField hint="Needed because you signed in a while ago" returnKeyType="done" />
          )}
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
