import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { getSignInInstant, reauthenticateUser } from '@/src/api/auth';
import { deleteAccount } from '@/src/api/owner';
import { useValidatedForm } from '@/src/hooks/forms/use-validated-form';
import { ACCOUNT_DELETED_MESSAGE } from '@/src/hooks/sync/use-account-sync';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { useNow } from '@/src/hooks/use-now';
import {
  createDeletionSchema,
  isSignInRecent,
  type DeletionFormValues,
} from '@/src/lib/credentials';
import { RejectionError } from '@/src/lib/errors';
import { useApiClient } from '@/src/providers/account-provider';
import { useServices } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';

interface AccountDeletion {
  form: UseFormReturn<DeletionFormValues>;
  isPasswordRequired: boolean;
  isDeleting: boolean;
  submitDeletion(): void;
}

export function useAccountDeletion(): AccountDeletion {
  const client = useApiClient();
  const { mediaStore } = useServices();
  const { showToast } = useFeedback();
  const now = useNow();
  const { data: signedInAt } = useQuery({
    queryKey: ['signedInAt'],
    queryFn: () => getSignInInstant(client),
  });
  // The server compares `auth_time` with its own clock, which can differ from `now`.
  const [isReauthenticationRequired, setIsReauthenticationRequired] = useState(false);
  const isPasswordRequired =
    isReauthenticationRequired || (signedInAt !== undefined && !isSignInRecent(signedInAt, now));
  const form = useValidatedForm(() => createDeletionSchema(isPasswordRequired), {
    defaultValues: { confirmation: '', password: '' },
  });

  const deleteMutation = useExclusiveMutation({
    mutationKey: ['deleteAccount'],
    async mutationFn({ password }: DeletionFormValues) {
      if (isPasswordRequired) await reauthenticateUser(client, password);
      await deleteAccount(client, mediaStore);
    },
    onSuccess: () => showToast(ACCOUNT_DELETED_MESSAGE),
    onError(error) {
      if (error instanceof RejectionError && error.reason === 'recent-sign-in-required') {
        setIsReauthenticationRequired(true);
      }
    },
  });

  return {
    form,
    isPasswordRequired,
    isDeleting: deleteMutation.isPending,
    submitDeletion: form.handleSubmit((values) => deleteMutation.mutate(values)),
  };
}
