import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ScrollContent } from '@/src/components/layout/scroll-content';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';

export function EmptyMenu(): ReactNode {
  const router = useRouter();
  return (
    <ScrollContent>
      <EmptyState
        icon="restaurant-outline"
        title="Your menu is empty"
        message="Add dishes one by one, or bring them all in from Square, Toast or a spreadsheet."
      >
        <Button label="Add your first menu item" onPress={() => router.navigate('/menu/item')} />
        <Button
          label="Import a spreadsheet"
          variant="secondary"
          onPress={() => router.navigate('/menu/import')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
