import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEditorRoute } from '@/src/components/promotions/routes';
import { ListRow } from '@/src/components/ui/list-row';
import { RowGroup } from '@/src/components/ui/row-group';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { TextLink } from '@/src/components/ui/text-link';
import { Typography } from '@/src/components/ui/typography';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { useLastPush } from '@/src/hooks/queries/pushes';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles } from '@/src/theme';

interface ChecklistStep {
  title: string;
  detail: string;
  route: Href;
  isDone: boolean;
}

/** Renders nothing once every step is done, or once the restaurant has a menu and has sent a push. */
export function SetupChecklist({ catalog: { menu, promotions } }: { catalog: Catalog }): ReactNode {
  const router = useRouter();
  const { isPagePublic } = useRestaurant();
  const hasSentPush = useLastPush() !== undefined;
  const hasMenu = menu.items.length > 0;
  const steps: ChecklistStep[] = [
    {
      title: 'Add your first menu item',
      detail: 'A name and a price are enough',
      route: '/menu/item',
      isDone: hasMenu,
    },
    {
      title: 'Publish an offer',
      detail: 'Give diners a reason to come in',
      route: getEditorRoute('offer'),
      isDone: promotions.some(({ status }) => status !== 'draft'),
    },
    {
      title: 'Get your QR code',
      detail: 'Diners scan it to see your menu',
      route: '/share',
      isDone: isPagePublic,
    },
  ];
  if ((hasMenu && hasSentPush) || steps.every(({ isDone }) => isDone)) return null;

  return (
    <>
      <View style={styles.heading}>
        <SectionHeading title="Get started" />
        {!hasMenu && (
          <TextLink label="Import a menu" onPress={() => router.navigate('/menu/import')} />
        )}
      </View>
      <RowGroup>
        {steps.map(({ title, detail, route, isDone }) =>
          isDone ? (
            <ListRow
              key={title}
              icon="checkmark"
              tone="success"
              title={title}
              trailing={<Typography variant="detail">Done</Typography>}
            />
          ) : (
            <ListRow
              key={title}
              icon="ellipse-outline"
              title={title}
              detail={detail}
              onPress={() => router.navigate(route)}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { ...commonStyles.wrappingRow, alignItems: 'flex-end', justifyContent: 'space-between' },
});
