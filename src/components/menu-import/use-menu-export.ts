import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { formatMenuCsv } from '@/src/lib/menu-import/format-menu-csv';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useServices } from '@/src/providers/services-provider';
import type { Menu } from '@/src/types/menu';

/** Returns a function that opens the share sheet with the menu as a CSV file. */
export function useMenuExport(): (menu: Menu) => void {
  const { fileService } = useServices();
  const moneySettings = useDisplaySettings();
  return useExclusiveMutation({
    mutationKey: ['exportMenu'],
    mutationFn: (menu: Menu) =>
      fileService.shareCsv('menu.csv', formatMenuCsv(menu, moneySettings)),
  }).mutate;
}
