import { useAction } from '@/src/hooks/use-action';
import { formatMenuCsv } from '@/src/lib/menu-csv/format-menu-csv';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useServices } from '@/src/providers/services-provider';
import type { Menu } from '@/src/types/menu';

/** Returns a function that opens the share sheet with the menu as a CSV file. */
export function useMenuExport(): (menu: Menu) => void {
  const { fileExchange } = useServices();
  const money = useDisplaySettings();
  const { runAction } = useAction();
  return (menu) =>
    runAction('export', () => fileExchange.shareCsv('menu.csv', formatMenuCsv(menu, money)));
}
