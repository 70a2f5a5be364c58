import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditorScreen } from '@/src/components/form/editor-screen';
import { SubmitButton } from '@/src/components/form/write-buttons';
import { ProfileSections } from '@/src/components/profile/profile-sections';
import { useProfileEditor } from '@/src/components/profile/use-profile-editor';
import { Chip, ChipScroller } from '@/src/components/ui/chip';
import { EDITOR_PAGES } from '@/src/lib/restaurant/profile-sections';

export default function EditProfileRoute(): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>();
  const initialIndex = Math.max(
    0,
    EDITOR_PAGES.findIndex(({ sectionIds }) => sectionIds[0] === section),
  );
  const { editor, lockedCurrency, pageIndex, setPageIndex } = useProfileEditor(initialIndex);

  return (
    <EditorScreen
      title="Edit profile"
      editor={editor}
      pageIndex={pageIndex}
      toolbar={
        <ChipScroller>
          {EDITOR_PAGES.map(({ title }, index) => (
            <Chip
              key={title}
              role="radio"
              label={title}
              isSelected={index === pageIndex}
              onPress={() => setPageIndex(index)}
            />
          ))}
        </ChipScroller>
      }
      footer={<SubmitButton label="Save" isLoading={editor.isSaving} onPress={editor.submitForm} />}
    >
      <ProfileSections page={EDITOR_PAGES[pageIndex]} lockedCurrency={lockedCurrency} />
    </EditorScreen>
  );
}
