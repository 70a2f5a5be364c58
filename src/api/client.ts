import type { FirebaseServices } from '@/src/services/firebase';
import type { Timeouts } from '@/src/services/timeouts';

export interface AuthClient extends FirebaseServices {
  timeouts: Timeouts;
}

export interface ApiClient extends AuthClient {
  /** This equals the uid of the signed-in owner. */
  restaurantId: string;
  /** Tells the owner that a write has an unknown outcome, and resolves once the server is reachable. */
  waitForReconnection(): Promise<void>;
}
