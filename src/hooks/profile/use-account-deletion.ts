import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { deleteAccount } from '@/src/api/account';
import { confirmPassword, getSignInInstant } from '@/src/api/auth';
import { useValidatedForm, type ValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { useNow } from '@/src/hooks/use-now';
import {
  createDeletionSchema,
  isSignInRecent,
  type DeletionFormValues,
} from '@/src/lib/credentials';
import { RefusalError } from '@/src/lib/errors';
import { useAccount } from '@/src/providers/account-provider';
import { useServices } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';

interface AccountDeletion extends Pick<ValidatedForm<DeletionFormValues>, 'form'> {
  isPasswordRequired: boolean;
  isDeleting: boolean;
  submitDeletion(): void;
}

export function useAccountDeletion(): AccountDeletion {
  const services = useServices();
  const { auth } = services.firebase;
  const { uid } = useAccount();
  const { showToast } = useFeedback();
  const now = useNow();
  const { data: signedInAt } = useQuery({
    queryKey: ['signedInAt'],
    queryFn: () => getSignInInstant(auth),
    gcTime: 0,
  });
  // The server decides by its own clock, which can differ from the phone's.
  const [hasServerAskedForPassword, setHasServerAskedForPassword] = useState(false);
  const isPasswordRequired =
    hasServerAskedForPassword || (signedInAt !== undefined && !isSignInRecent(signedInAt, now));

  const { form, pendingAction, submitForm } = useValidatedForm(
    { confirmation: '', password: '' },
    () => createDeletionSchema(isPasswordRequired),
  );

  async function runDeletion({ password }: DeletionFormValues): Promise<void> {
    try {
      if (isPasswordRequired) await confirmPassword(auth, password);
      await deleteAccount(services, uid);
      showToast('Your account and data have been deleted');
    } catch (error) {
      if (error instanceof RefusalError && error.reason === 'recent-sign-in-required') {
        setHasServerAskedForPassword(true);
      }
      throw error;
    }
  }

  return {
    form,
    isPasswordRequired,
    isDeleting: pendingAction !== undefined,
    submitDeletion: () => submitForm('delete', runDeletion),
  };
}
