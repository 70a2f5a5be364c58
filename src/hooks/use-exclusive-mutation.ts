import {
  useMutation,
  useQueryClient,
  type MutationKey,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

/**
 * Wraps `useMutation` so that `mutate` does nothing while a mutation with the same `mutationKey`
 * is pending. A second tap can arrive before the render that would disable the control.
 */
export function useExclusiveMutation<TData, TVariables = void>(
  options: UseMutationOptions<TData, Error, TVariables> & { mutationKey: MutationKey },
): UseMutationResult<TData, Error, TVariables> {
  const queryClient = useQueryClient();
  const mutation = useMutation(options);
  return {
    ...mutation,
    mutate(...mutateArguments) {
      if (queryClient.isMutating({ mutationKey: options.mutationKey }) === 0) {
        mutation.mutate(...mutateArguments);
      }
    },
  };
}
