import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { FeedbackHost } from '@/src/components/layout/feedback-host';
import { STACK_OPTIONS } from '@/src/components/layout/stack-options';
import { useSessionAccount } from '@/src/providers/state-provider';

export { RecoveryScreen as ErrorBoundary } from '@/src/components/layout/recovery-screen';

export default function RootLayout(): ReactNode {
  const isSignedIn = Boolean(useSessionAccount());
  return (
    <>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
      </Stack>
      <FeedbackHost />
    </>
  );
}
