import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import appIcon from '@/assets/icon.png';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { Button } from '@/src/components/ui/button';
import { IconButton } from '@/src/components/ui/icon-button';
import { Typography } from '@/src/components/ui/typography';
import { useBackAction } from '@/src/hooks/use-back-action';
import { colors } from '@/src/lib/palette';
import { commonStyles, radius, sizes, spacing } from '@/src/theme';

interface CredentialsScreenProps<TValues extends FieldValues> extends PropsWithChildren {
  title: string;
  message: string;
  form: UseFormReturn<TValues>;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(): void;
}

export function CredentialsScreen<TValues extends FieldValues>({
  title,
  message,
  form,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: CredentialsScreenProps<TValues>): ReactNode {
  const goBack = useBackAction('/welcome');
  const insets = useSafeAreaInsets();
  return (
    <View style={[commonStyles.fill, { paddingTop: insets.top }]}>
      <FormProvider {...form}>
        <ScrollContent
          footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />}
        >
          <View style={styles.column}>
            <View style={commonStyles.row}>
              <IconButton icon="chevron-back" label="Back" variant="raised" onPress={goBack} />
              <Image source={appIcon} style={styles.logo} />
              <Typography variant="screenTitle" color={colors.primary}>
                Platebell
              </Typography>
            </View>
            <View style={styles.introduction}>
              <Typography variant="screenTitle" role="heading">
                {title}
              </Typography>
              <Typography>{message}</Typography>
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
