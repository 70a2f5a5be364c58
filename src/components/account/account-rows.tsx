import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { ListRow } from '@/src/components/ui/list-row';
import { RowGroup } from '@/src/components/ui/row-group';
import { useAccount } from '@/src/providers/account-provider';
import { useServices } from '@/src/providers/services-provider';

import { useSignOut } from './use-sign-out';

export function AccountRows(): ReactNode {
  const router = useRouter();
  const signOut = useSignOut();
  const { email, isEmailVerified } = useAccount();
  const { privacyPolicyUrl } = useServices();
  return (
    <RowGroup>
      <ListRow
        icon="mail-outline"
        title="Change e-mail"
        detail={isEmailVerified ? email : `${email} · not confirmed`}
        onPress={() => router.navigate('/change-email')}
      />
      <ListRow
        icon="lock-closed-outline"
        title="Change password"
        onPress={() => router.navigate('/change-password')}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title="Privacy policy"
        onPress={() => Linking.openURL(privacyPolicyUrl)}
      />
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        tone="neutral"
        trailing={false}
        onPress={signOut}
      />
      <ListRow
        icon="trash-outline"
        title="Delete account and data"
        tone="error"
        onPress={() => router.navigate('/delete-account')}
      />
    </RowGroup>
  );
}
