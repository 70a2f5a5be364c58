import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/src/components/ui/list-row';
import { RowGroup } from '@/src/components/ui/row-group';
import { useSignOut } from '@/src/hooks/profile/use-sign-out';
import { useAccount } from '@/src/providers/account-provider';

export function AccountRows(): ReactNode {
  const router = useRouter();
  const signOut = useSignOut();
  const { email } = useAccount();
  return (
    <RowGroup>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        detail={email}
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
