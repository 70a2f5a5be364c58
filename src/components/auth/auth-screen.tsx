import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import appIcon from '@/assets/icon.png';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { IconButton } from '@/src/components/ui/icon-button';
import { colors, commonStyles, radius, sizes, spacing } from '@/src/theme';

interface AuthScreenProps<TValues extends FieldValues> extends PropsWithChildren {
  title: string;
  message: string;
  form: UseFormReturn<TValues>;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(): void;
  isTopLevel?: boolean;
}

export function AuthScreen<TValues extends FieldValues>({
  title,
  message,
  form,
  submitLabel,
  isSubmitting,
  onSubmit,
  isTopLevel,
  children,
}: AuthScreenProps<TValues>): ReactNode {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  return (
    <View style={[commonStyles.fill, { paddingTop: insets.top }]}>
      <FormProvider {...form}>
        <ScrollContent
          footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />}
        >
          <View style={styles.column}>
            <View style={commonStyles.row}>
              {!isTopLevel && (
                <IconButton
                  icon="chevron-back"
                  label="Back"
                  variant="raised"
                  onPress={() => router.dismissTo('/welcome')}
                />
              )}
              <Image source={appIcon} style={styles.logo} />
              <AppText variant="screenTitle" color={colors.primary}>
                Platebell
              </AppText>
            </View>
            <View style={styles.introduction}>
              <AppText variant="screenTitle" role="heading">
                {title}
              </AppText>
              <AppText>{message}</AppText>
            </View>
            {children}
          </View>
        </ScrollContent>
      </FormProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg, paddingTop: spacing.xxl },
  logo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.control },
  introduction: { gap: spacing.xs, paddingTop: spacing.sm },
});
