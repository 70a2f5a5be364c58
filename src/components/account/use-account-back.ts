import { useOptionalRestaurant } from '@/src/hooks/queries/account';
import { useBackAction } from '@/src/hooks/use-back-action';

export function useAccountBack(): () => void {
  return useBackAction(useOptionalRestaurant() ? '/' : '/setup');
}
