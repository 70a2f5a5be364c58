import { createContext } from 'react';

import type { AuthClient } from '@/src/api/client';
import type { Services } from '@/src/services/services';

import { useRequiredContext } from './required-context';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAuthClient(): AuthClient {
  const { firebase, timeouts } = useServices();
  return { ...firebase, timeouts };
}
