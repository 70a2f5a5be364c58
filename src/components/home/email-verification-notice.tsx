import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { sendVerificationLink } from '@/src/api/auth';
import { Button } from '@/src/components/ui/button';
import { Notice } from '@/src/components/ui/notice';
import { useAction } from '@/src/hooks/use-action';
import { useAccount } from '@/src/providers/account-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';

export function EmailVerificationNotice(): ReactNode {
  const router = useRouter();
  const { auth } = useFirebase();
  const { showToast } = useFeedback();
  const { email, isEmailVerified, draftStore } = useAccount();
  const isDismissed = useStore(draftStore, (state) => state.dismissedEmail === email);
  const { pendingAction, runAction } = useAction();
  if (isEmailVerified || isDismissed) return null;

  function resendLink(): void {
    runAction('resend', async () => {
      await sendVerificationLink(auth);
      showToast(`Link sent to ${email}`);
    });
  }

  return (
    <Notice
      message={`Confirm ${email} with the link in your inbox, so you can always get back in.`}
      onDismiss={() => draftStore.setState({ dismissedEmail: email })}
    >
      <Button
        label="Send the link"
        variant="secondary"
        isCompact
        isStretched
        isLoading={pendingAction !== undefined}
        onPress={resendLink}
      />
      <Button
        label="Wrong address?"
        variant="link"
        isCompact
        isStretched
        onPress={() => router.navigate('/change-email')}
      />
    </Notice>
  );
}
