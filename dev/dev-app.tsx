import type { ReactNode } from 'react';

import { AppRoot } from '@/src/components/app-root';

import { devServices } from './dev-services';

// Apart from the entry point, so that Fast Refresh of a route does not start Firebase again.
export function DevApp(): ReactNode {
  return <AppRoot services={devServices} routes={require.context('../app')} />;
}
