import { useMutation, type MutationKey } from '@tanstack/react-query';
import { useRef } from 'react';

export interface ActionRunner {
  /** The name of the action in progress, for showing a spinner on its control. */
  pendingAction: string | undefined;
  /** Does nothing while another action is in progress. A failure shows a toast. */
  runAction(name: string, action: () => Promise<void>): void;
}

export function useAction(mutationKey?: MutationKey): ActionRunner {
  // A second tap can arrive before the render that disables the control.
  const isRunning = useRef(false);
  const { mutate, isPending, variables } = useMutation({
    mutationKey,
    mutationFn: ({ action }: { name: string; action(): Promise<void> }) => action(),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function runAction(name: string, action: () => Promise<void>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate({ name, action });
  }

  return { pendingAction: isPending ? variables.name : undefined, runAction };
}
