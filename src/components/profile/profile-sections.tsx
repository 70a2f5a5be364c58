import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ImageField } from '@/src/components/form/image-field';
import { Card } from '@/src/components/ui/card';
import { commonStyles } from '@/src/theme';

import { DetailsFields } from './details-fields';
import { LocationFields } from './location-fields';
import { OpeningHoursField } from './opening-hours-field';

interface ProfileSectionsProps {
  /** This is an index of `PROFILE_SECTIONS`. */
  sectionIndex: number;
  lockedCurrency?: string;
}

/** Hidden sections stay mounted, so that an upload keeps its progress. */
export function ProfileSections({ sectionIndex, lockedCurrency }: ProfileSectionsProps): ReactNode {
  const getSectionStyle = (index: number): object =>
    index === sectionIndex ? commonStyles.stack : commonStyles.hidden;
  return (
    <>
      <View style={getSectionStyle(0)}>
        <DetailsFields lockedCurrency={lockedCurrency} />
      </View>
      <View style={getSectionStyle(1)}>
        <LocationFields />
      </View>
      <View style={getSectionStyle(2)}>
        <Card icon="images-outline" title="Photos" detail="You need at least one to publish">
          <ImageField name="logo" label="Logo" purpose="logo" />
          <ImageField name="cover" label="Cover photo" purpose="cover" />
        </Card>
        <OpeningHoursField />
      </View>
    </>
  );
}
