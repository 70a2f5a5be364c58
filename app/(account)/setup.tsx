import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditorScreen } from '@/src/components/form/editor-screen';
import { SubmitButton } from '@/src/components/form/write-buttons';
import { ProfileSections } from '@/src/components/profile/profile-sections';
import { useProfileSetup } from '@/src/components/profile/use-profile-setup';
import { Button } from '@/src/components/ui/button';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { useAndroidBack } from '@/src/hooks/use-android-back';
import { SETUP_PAGES } from '@/src/lib/restaurant/profile-sections';
import { commonStyles, spacing } from '@/src/theme';

export default function SetupRoute(): ReactNode {
  const router = useRouter();
  const { editor, stepIndex, isLastStep, showPreviousStep, showNextStep } = useProfileSetup();
  const stepNumber = stepIndex + 1;
  useAndroidBack(stepIndex > 0 ? showPreviousStep : undefined);

  return (
    <EditorScreen
      title="Profile setup"
      editor={editor}
      pageIndex={stepIndex}
      isTopLevel={stepIndex === 0}
      onBack={showPreviousStep}
      actions={
        <Button
          label="Account"
          variant="link"
          isCompact
          onPress={() => router.navigate('/account')}
        />
      }
      toolbar={
        <View style={styles.progress}>
          <ProgressBar
            label={`Step ${stepNumber} of ${SETUP_PAGES.length} · ${SETUP_PAGES[stepIndex]?.title}`}
            fraction={stepNumber / SETUP_PAGES.length}
          />
        </View>
      }
      footer={
        isLastStep ? (
          <SubmitButton label="Save" isLoading={editor.isSaving} onPress={editor.submitForm} />
        ) : (
          <Button key={stepIndex} label="Next" onPress={showNextStep} />
        )
      }
    >
      <ProfileSections page={SETUP_PAGES[stepIndex]} />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  progress: { ...commonStyles.gutter, paddingBottom: spacing.md },
});
