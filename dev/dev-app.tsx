import type { ReactNode } from 'react';

import { AppRoot } from '@/src/components/app-root';

import { devServices } from './dev-services';

// `DevApp` has its own module, so that Fast Refresh of a route does not run `initializeApp` again.
export function DevApp(): ReactNode {
  return <AppRoot services={devServices} routes={require.context('../app')} />;
}
