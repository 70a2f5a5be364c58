import { useAccount } from '@/src/providers/account-provider';
import { useAuthClient } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';

/** Returns a function that signs out after confirmation. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useAuthClient();
  const { draftStore } = useAccount();
  const { requestConfirmation, showToast } = useFeedback();

  return async () => {
    const hasDrafts = Object.keys(draftStore.getState().drafts).length > 0;
    const isConfirmed = await requestConfirmation({
      title: 'Sign out of this phone?',
      message: hasDrafts
        ? 'Your unsaved changes will be lost.'
        : 'You will need your password to get back in.',
      confirmLabel: 'Yes, sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await auth.signOut();
    showToast('Signed out');
  };
}
