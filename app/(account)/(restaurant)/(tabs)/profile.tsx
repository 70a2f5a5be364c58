import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountRows } from '@/src/components/account/account-rows';
import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { DraftRestaurantNotice } from '@/src/components/profile/draft-restaurant-notice';
import { RestaurantHeader } from '@/src/components/profile/restaurant-header';
import { ListRow } from '@/src/components/ui/list-row';
import { RowGroup } from '@/src/components/ui/row-group';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { Typography } from '@/src/components/ui/typography';
import { useNow } from '@/src/hooks/use-now';
import { describeOpenDays } from '@/src/lib/restaurant/opening-hours';
import type { ProfileSectionId } from '@/src/lib/restaurant/profile-sections';
import { formatTimeZone } from '@/src/lib/time/format';
import { matchesDeviceClock } from '@/src/lib/time/zoned-time';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles } from '@/src/theme';

export default function ProfileRoute(): ReactNode {
  const router = useRouter();
  const now = useNow();
  const { phone, currency, cuisineTags, address, timeZone, openingHours, isPagePublic } =
    useRestaurant();
  const editSection = (section: ProfileSectionId): void =>
    router.navigate({ pathname: '/profile/edit', params: { section } });

  return (
    <Screen title="Profile" isTopLevel>
      <ScrollContent>
        <RestaurantHeader now={now} />
        <DraftRestaurantNotice />
        <SectionHeading title="Restaurant" />
        <RowGroup>
          <ListRow
            icon="storefront-outline"
            title="Details"
            detail={[phone, currency, ...cuisineTags].join(' · ')}
            onPress={() => editSection('details')}
          />
          <ListRow
            icon="location-outline"
            title="Location"
            detail={
              matchesDeviceClock(timeZone, now)
                ? address
                : `${address} · ${formatTimeZone(timeZone)}`
            }
            onPress={() => editSection('location')}
          />
          <ListRow
            icon="images-outline"
            title="Photos"
            detail="Logo and cover"
            onPress={() => editSection('photos')}
          />
          <ListRow
            icon="time-outline"
            title="Opening hours"
            detail={describeOpenDays(openingHours)}
            onPress={() => editSection('hours')}
          />
          <ListRow
            icon="lock-closed-outline"
            title="Closures"
            detail="Close today, or plan holidays and special hours"
            onPress={() => router.navigate('/hours')}
          />
        </RowGroup>
        <SectionHeading title="Diners" />
        <RowGroup>
          <ListRow
            icon="qr-code-outline"
            title="Share your restaurant"
            detail={`Link, QR code and table cards · ${isPagePublic ? 'On' : 'Off'}`}
            onPress={() => router.navigate('/share')}
          />
          <ListRow
            icon="eye-outline"
            title="Preview as a diner"
            detail="Now, or at any date and time"
            onPress={() => router.navigate('/preview')}
          />
        </RowGroup>
        <SectionHeading title="Account" />
        <AccountRows />
        <Typography variant="detail" style={commonStyles.centeredText}>
          Platebell {Constants.expoConfig?.version}
        </Typography>
      </ScrollContent>
    </Screen>
  );
}
