import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Screen, type ScreenProps } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { Button } from '@/src/components/ui/button';
import { Notice } from '@/src/components/ui/notice';
import type { Editor } from '@/src/hooks/forms/use-editor';
import { commonStyles } from '@/src/theme';

import { WriteButton } from './write-buttons';

interface EditorScreenProps<TValues extends FieldValues, TIntent> extends ScreenProps {
  editor: Editor<TValues, TIntent>;
  footer: ReactNode;
  /** This is rendered between the header and the scroll view. */
  toolbar?: ReactNode;
  pageIndex?: number;
  isDeleted?: boolean;
  conflictTexts?: typeof DEFAULT_CONFLICT_TEXTS;
}

const DEFAULT_CONFLICT_TEXTS = {
  message: 'A newer version was saved while you were editing. Which one do you want to keep?',
  loadLabel: 'Load the newer one',
  overwriteLabel: 'Save mine',
};

export function EditorScreen<TValues extends FieldValues, TIntent>({
  editor,
  footer,
  toolbar,
  pageIndex,
  isDeleted,
  conflictTexts = DEFAULT_CONFLICT_TEXTS,
  children,
  ...screenProps
}: EditorScreenProps<TValues, TIntent>): ReactNode {
  const isWriting = useIsMutating({ mutationKey: editor.mutationKey }) > 0;
  const [wasSubmitted] = useState(() => editor.getDraft()?.isSubmitted);

  function renderFooter(): ReactNode {
    if (isDeleted && !isWriting && !editor.isClosed) {
      return (
        <Notice tone="error" message="This was deleted on another device, so it can’t be saved." />
      );
    }
    if (!editor.hasConflict) return footer;
    return (
      <Notice tone="warning" message={conflictTexts.message}>
        <Button
          label={conflictTexts.loadLabel}
          variant="secondary"
          isCompact
          isStretched
          onPress={editor.loadStoredVersion}
        />
        <WriteButton
          label={conflictTexts.overwriteLabel}
          isCompact
          isStretched
          onPress={editor.overwriteStoredVersion}
        />
      </Notice>
    );
  }

  return (
    <FormProvider {...editor.form}>
      <Screen {...screenProps}>
        {toolbar}
        <ScrollContent pageIndex={pageIndex} footer={renderFooter()}>
          {/* Input during a write would be lost, because a successful write closes the editor. */}
          <View style={[commonStyles.stack, isWriting && styles.lockedForm]}>
            {editor.isDraftRestored && (
              <Notice
                message={
                  wasSubmitted
                    ? 'This is what you last typed. It may have gone through already; trying again is safe.'
                    : 'Your unsaved changes from earlier are back.'
                }
              >
                <Button
                  label="Start over"
                  variant="secondary"
                  isCompact
                  onPress={editor.restartForm}
                />
              </Notice>
            )}
            {children}
          </View>
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  lockedForm: { pointerEvents: 'none', opacity: 0.7 },
});
