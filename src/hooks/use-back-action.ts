import { useRouter, type Href } from 'expo-router';

/** Returns a back action that opens `fallbackRoute` if a deep link has left no screen to go back to. */
export function useBackAction(fallbackRoute: Href): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackRoute));
}
