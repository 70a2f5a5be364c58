import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditorScreen, SubmitButton } from '@/src/components/form/editor-screen';
import { ProfileFields } from '@/src/components/profile/profile-fields';
import { Chip, ChipScroller } from '@/src/components/ui/chip';
import { useProfileEditor } from '@/src/hooks/profile/use-profile-editor';
import { useCatalog, type Catalog } from '@/src/hooks/use-catalog';
import { isOffer } from '@/src/lib/promotions/kinds';
import { PROFILE_SECTIONS } from '@/src/lib/restaurant/profile-sections';

function hasStoredAmounts({ menu, promotions }: Catalog): boolean {
  return (
    menu.items.length > 0 ||
    promotions.filter(isOffer).some(({ discountType }) => discountType === 'amount')
  );
}

export default function EditProfileRoute(): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>();
  const initialIndex = Math.max(
    0,
    PROFILE_SECTIONS.findIndex(({ id }) => id === section),
  );
  const { editor, sectionIndex, setSectionIndex, saveProfile } = useProfileEditor(initialIndex);
  const catalog = useCatalog();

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
      footer={<SubmitButton label="Save" actionName="save" onPress={saveProfile} />}
    >
      <ProfileFields
        sectionIndex={sectionIndex}
        isCurrencyLocked={!catalog || hasStoredAmounts(catalog)}
      />
    </EditorScreen>
  );
}
