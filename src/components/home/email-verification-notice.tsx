import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { sendVerificationLink } from '@/src/api/auth';
import { Button } from '@/src/components/ui/button';
import { Notice } from '@/src/components/ui/notice';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { useAccount, useApiClient } from '@/src/providers/account-provider';
import { useFeedback } from '@/src/providers/state-provider';

export function EmailVerificationNotice(): ReactNode {
  const router = useRouter();
  const client = useApiClient();
  const { showToast } = useFeedback();
  const { email, isEmailVerified, draftStore } = useAccount();
  const isDismissed = useStore(draftStore, (state) => state.dismissedEmail === email);
  const sendMutation = useExclusiveMutation({
    mutationKey: ['sendVerificationLink'],
    mutationFn: () => sendVerificationLink(client),
    onSuccess: () => showToast(`Link sent to ${email}`),
  });
  if (isEmailVerified || isDismissed) return null;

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
        isLoading={sendMutation.isPending}
        onPress={sendMutation.mutate}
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
