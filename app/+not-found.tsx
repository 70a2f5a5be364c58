import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionAccount } from '@/src/providers/state-provider';

export default function NotFoundRoute(): ReactNode {
  return <Redirect href={useSessionAccount() ? '/' : '/welcome'} />;
}
