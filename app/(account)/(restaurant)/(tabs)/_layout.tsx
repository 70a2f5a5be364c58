import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/components/ui/icon';
import { usePhotoRecovery } from '@/src/hooks/forms/use-photo-recovery';
import { colors } from '@/src/lib/palette';
import { fonts, sizes } from '@/src/theme';

const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'menu', title: 'Menu', icon: 'restaurant' },
  { name: 'promotions', title: 'Promotions', icon: 'megaphone' },
  { name: 'profile', title: 'Profile', icon: 'storefront' },
] as const;

export default function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  usePhotoRecovery();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: `${title} tab`,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={23} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopColor: colors.outlineVariant, backgroundColor: colors.surface, elevation: 0 },
  label: { fontFamily: fonts.semiBold, fontWeight: 'normal', fontSize: 12, lineHeight: 18 },
});
