import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditorScreen } from '@/src/components/form/editor-screen';
import { SubmitButton } from '@/src/components/form/write-buttons';
import { ProfileSections } from '@/src/components/profile/profile-sections';
import { useProfileEditor } from '@/src/components/profile/use-profile-editor';
import { Chip, ChipScroller } from '@/src/components/ui/chip';
import { PROFILE_SECTIONS } from '@/src/lib/restaurant/profile-sections';

export default function EditProfileRoute(): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>();
  const initialIndex = Math.max(
    0,
    PROFILE_SECTIONS.findIndex(({ id }) => id === section),
  );
  const { editor, lockedCurrency, sectionIndex, setSectionIndex } = useProfileEditor(initialIndex);

  return (
    <EditorScreen
      title="Edit profile"
      editor={editor}
      pageIndex={sectionIndex}
      toolbar={
        <ChipScroller>
          {PROFILE_SECTIONS.map(({ id, title }, index) => (
            <Chip
              key={id}
              role="radio"
              label={title}
              isSelected={index === sectionIndex}
              onPress={() => setSectionIndex(index)}
            />
          ))}
        </ChipScroller>
      }
      footer={<SubmitButton label="Save" isLoading={editor.isSaving} onPress={editor.submitForm} />}
    >
      <ProfileSections sectionIndex={sectionIndex} lockedCurrency={lockedCurrency} />
    </EditorScreen>
  );
}
