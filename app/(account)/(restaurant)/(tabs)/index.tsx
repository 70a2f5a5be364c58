import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeContent } from '@/src/components/home/home-content';
import { HomeHeader } from '@/src/components/home/home-header';
import { ConnectionBanner } from '@/src/components/layout/connection-banner';
import { LoadingState } from '@/src/components/layout/loading-state';
import { useCatalog } from '@/src/hooks/queries/catalog';
import { colors } from '@/src/lib/palette';

export default function HomeRoute(): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const catalog = useCatalog();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <ConnectionBanner />
      <ScrollView bounces={false} style={styles.scrollView}>
        <HomeHeader />
        {catalog ? <HomeContent catalog={catalog} /> : <LoadingState />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primaryDark },
  scrollView: { backgroundColor: colors.background },
});
