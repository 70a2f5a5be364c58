import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeIllustration } from '@/src/components/auth/welcome-illustration';
import { Button } from '@/src/components/ui/button';
import { Typography } from '@/src/components/ui/typography';
import { colors } from '@/src/lib/palette';
import { commonStyles, radius, spacing } from '@/src/theme';

export default function WelcomeRoute(): ReactNode {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient
        colors={[colors.primaryDark, colors.primary]}
        style={[styles.header, { paddingTop: insets.top + spacing.xxl }]}
      >
        <View style={styles.illustration}>
          <View style={StyleSheet.absoluteFill}>
            <WelcomeIllustration />
          </View>
        </View>
        <Typography
          variant="figure"
          role="heading"
          aria-label="Welcome to Platebell"
          color={colors.onPrimary}
          style={commonStyles.centeredText}
        >
          Platebell
        </Typography>
        <Typography variant="input" color={colors.onPrimary} style={commonStyles.centeredText}>
          Run your menu, offers and happy hours with one hand, and tell your followers.
        </Typography>
      </LinearGradient>
      <View style={[styles.buttons, { paddingBottom: insets.bottom + spacing.xl }]}>
        <Button label="Create an account" onPress={() => router.navigate('/sign-up')} />
        <Button
          label="I already have an account"
          variant="secondary"
          onPress={() => router.navigate('/sign-in')}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  header: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingBottom: 40,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  illustration: { flexGrow: 1, minHeight: 160 },
  buttons: { ...commonStyles.gutter, gap: spacing.sm, paddingTop: spacing.xl },
});
