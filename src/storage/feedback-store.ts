import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface FeedbackActions {
  showToast(message: string, action?: ToastAction): void;
  /** Resolves to whether the owner confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

// Content outlives visibility, so that it stays on screen during the exit animation.
export interface FeedbackState extends FeedbackActions {
  toast: { id: number; message: string; action?: ToastAction } | null;
  isToastVisible: boolean;
  hideToast(): void;
  /** The bottom action bars on screen, which a toast must not cover. A modal can add a second. */
  actionBarHeights: Record<string, number>;
  setActionBarHeight(barId: string, height: number): void;
  confirmation: Confirmation | null;
  /** Null while no confirmation is open. */
  answerConfirmation: ((isConfirmed: boolean) => void) | null;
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
    confirmation: null,
    answerConfirmation: null,
    requestConfirmation: (confirmation) =>
      new Promise((resolve) => {
        get().answerConfirmation?.(false);
        const answerConfirmation = (isConfirmed: boolean): void => {
          set({ answerConfirmation: null });
          resolve(isConfirmed);
        };
        set({ confirmation, answerConfirmation });
      }),
  }));
}
