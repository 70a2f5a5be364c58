import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand';

import type { Option } from '@/src/types/display';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ChoiceOption<TValue = string> extends Option<TValue> {
  variant?: 'primary' | 'secondary' | 'destructive';
}

export interface Choice<TValue = string> {
  title: string;
  message: string;
  options: ChoiceOption<TValue>[];
  cancelLabel?: string;
}

export interface Confirmation extends Omit<Choice, 'options'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface FeedbackActions {
  showToast(message: string, action?: ToastAction): void;
  /** Resolves to the value of the selected option, or to undefined if the owner cancels. */
  requestChoice<TValue extends string>(choice: Choice<TValue>): Promise<TValue | undefined>;
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

/** `toast` and `choice` keep their values after closing, because the exit animation renders them. */
export interface FeedbackState extends FeedbackActions {
  toast: { id: number; message: string; action?: ToastAction } | null;
  isToastVisible: boolean;
  hideToast(): void;
  /** A toast is positioned above the highest of these bars, of which a modal can add a second. */
  actionBarHeights: Record<string, number>;
  setActionBarHeight(barId: string, height: number): void;
  choice: Choice | null;
  /** This is null while no dialog is open. */
  resolveChoice: ((value: string | undefined) => void) | null;
}

export function createFeedbackStore(): StoreApi<FeedbackState> {
  return createStore<FeedbackState>((set, get) => ({
    toast: null,
    isToastVisible: false,
    showToast: (message, action) => {
      const id = (get().toast?.id ?? 0) + 1;
      set({ toast: { id, message, action }, isToastVisible: true });
    },
    hideToast: () => set({ isToastVisible: false }),

    actionBarHeights: {},
    setActionBarHeight: (barId, height) => {
      const otherHeights = omit(get().actionBarHeights, [barId]);
      set({ actionBarHeights: height > 0 ? { ...otherHeights, [barId]: height } : otherHeights });
    },

    choice: null,
    resolveChoice: null,
    requestChoice: (choice) =>
      new Promise((resolve) => {
        get().resolveChoice?.(undefined);
        const resolveChoice = (value: string | undefined): void => {
          set({ resolveChoice: null });
          resolve(choice.options.find((option) => option.value === value)?.value);
        };
        set({ choice, resolveChoice });
      }),
    requestConfirmation: async ({ confirmLabel, isDestructive, ...choice }) => {
      const option: ChoiceOption = {
        value: 'confirm',
        label: confirmLabel,
        variant: isDestructive ? 'destructive' : 'primary',
      };
      return (await get().requestChoice({ ...choice, options: [option] })) !== undefined;
    },
  }));
}
