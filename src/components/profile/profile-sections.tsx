import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ImageField } from '@/src/components/form/image-field';
import { TextField } from '@/src/components/form/text-field';
import { OpeningHoursField } from '@/src/components/hours/opening-hours-field';
import { Card } from '@/src/components/ui/card';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { Typography } from '@/src/components/ui/typography';
import { MAX_LENGTH } from '@/src/lib/limits';
import type { ProfilePage, ProfileSectionId } from '@/src/lib/restaurant/profile-sections';
import { commonStyles } from '@/src/theme';

import { DetailsFields } from './details-fields';
import { LocationFields } from './location-fields';

interface ProfileSectionsProps {
  page: ProfilePage | undefined;
  lockedCurrency?: string;
}

/** Hidden sections stay mounted, so that an upload keeps its progress. */
export function ProfileSections({ page, lockedCurrency }: ProfileSectionsProps): ReactNode {
  const getSectionStyle = (sectionId: ProfileSectionId): object =>
    page?.sectionIds.includes(sectionId) ? commonStyles.stack : commonStyles.hidden;

  return (
    <>
      <View style={getSectionStyle('details')}>
        <DetailsFields lockedCurrency={lockedCurrency} />
      </View>
      <View style={getSectionStyle('about')}>
        <Card icon="globe-outline" title="For your public page" detail="Optional">
          <TextField
            name="description"
            label="About your restaurant"
            multiline
            counterLimit={MAX_LENGTH.restaurantDescription}
          />
          <TextField
            name="website"
            label="Website"
            placeholder="www.example.com"
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      </View>
      <View style={getSectionStyle('location')}>
        <LocationFields />
      </View>
      <View style={getSectionStyle('photos')}>
        <Card>
          <ImageField name="logo" label="Logo" purpose="logo" />
          <ImageField name="cover" label="Cover photo" purpose="cover" />
          <Typography variant="detail">You need at least one of them to publish.</Typography>
        </Card>
      </View>
      <View style={getSectionStyle('hours')}>
        <SectionHeading title="Opening hours" detail="Tap a day to change it" />
        <OpeningHoursField />
      </View>
    </>
  );
}
