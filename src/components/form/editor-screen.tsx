import { createContext, type ReactNode } from 'react';
import { FormProvider, useWatch, type FieldValues } from 'react-hook-form';

import { Screen, type ScreenProps } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { Button, type ButtonProps } from '@/src/components/ui/button';
import { Notice } from '@/src/components/ui/notice';
import type { Editor } from '@/src/hooks/forms/use-editor';
import { isPendingUpload } from '@/src/lib/images';
import { useRequiredContext } from '@/src/providers/required-context';
import { useIsOffline } from '@/src/providers/state-provider';

interface WriteState {
  pendingAction: string | undefined;
  /** False while offline, and after the record has been deleted. */
  canWrite: boolean;
}

const WriteStateContext = createContext<WriteState | null>(null);

function useWriteState(): WriteState {
  return useRequiredContext(WriteStateContext, 'WriteStateContext');
}

interface EditorScreenProps<TValues extends FieldValues> extends ScreenProps {
  editor: Editor<TValues>;
  footer: ReactNode;
  /** Stays in place between the header and the form. */
  toolbar?: ReactNode;
  pageIndex?: number;
  isDeleted?: boolean;
}

export function EditorScreen<TValues extends FieldValues>({
  editor,
  footer,
  toolbar,
  pageIndex,
  isDeleted,
  children,
  ...screenProps
}: EditorScreenProps<TValues>): ReactNode {
  const { pendingAction } = editor;
  const isOffline = useIsOffline();
  const isDeletedElsewhere = isDeleted && pendingAction !== 'delete' && !editor.isFinished;

  return (
    <FormProvider {...editor.form}>
      <WriteStateContext value={{ pendingAction, canWrite: !isOffline && !isDeleted }}>
        <Screen {...screenProps}>
          {toolbar}
          <ScrollContent
            pageIndex={pageIndex}
            footer={
              isDeletedElsewhere ? (
                <Notice
                  tone="error"
                  message="This was deleted on another device, so it can’t be saved."
                />
              ) : (
                footer
              )
            }
          >
            {editor.hasOfferedDraft && (
              <Notice message="You have unsaved changes from earlier.">
                <Button label="Restore" isCompact isStretched onPress={editor.restoreDraft} />
                <Button
                  label="Discard them"
                  variant="secondary"
                  isCompact
                  isStretched
                  onPress={editor.discardDraft}
                />
              </Notice>
            )}
            {children}
          </ScrollContent>
        </Screen>
      </WriteStateContext>
    </FormProvider>
  );
}

/** A button that runs the editor's action `actionName`. */
export function WriteButton({
  actionName,
  isDisabled,
  ...buttonProps
}: ButtonProps & { actionName: string }): ReactNode {
  const { pendingAction, canWrite } = useWriteState();
  return (
    <Button
      isLoading={pendingAction === actionName}
      isDisabled={isDisabled || !canWrite}
      {...buttonProps}
    />
  );
}

/** A `WriteButton` that also waits for the form's photos to upload. */
export function SubmitButton({
  isDisabled,
  ...buttonProps
}: ButtonProps & { actionName: string }): ReactNode {
  const hasPendingUpload = useWatch({
    compute: (values: FieldValues) => Object.values(values).some(isPendingUpload),
  });
  return <WriteButton isStretched isDisabled={isDisabled || hasPendingUpload} {...buttonProps} />;
}
