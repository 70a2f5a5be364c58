import { createContext } from 'react';

import type { FirebaseServices } from '@/src/services/firebase';
import type { Services } from '@/src/services/services';

import { useRequiredContext } from './required-context';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useFirebase(): FirebaseServices {
  return useServices().firebase;
}
