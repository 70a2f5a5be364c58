import type { ComponentType } from 'react';

import type { CrashReporter } from './crash-reporter';
import type { FileService } from './file-service';
import type { FirebaseServices } from './firebase';
import type { MediaStore } from './media-store';
import type { NetworkMonitor } from './network-monitor';
import type { PlaceSearch } from './place-search';
import type { ShareService } from './share-service';
import type { Timeouts } from './timeouts';

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** This is a `LocalDate` or a `LocalTime`, according to `mode`. */
  value: string;
  uses24HourClock: boolean;
  onSelect(value: string): void;
  onDismiss(): void;
}

/** Each entry point creates these and passes them to `AppRoot`. */
export interface Services {
  firebase: FirebaseServices;
  mediaStore: MediaStore;
  placeSearch: PlaceSearch;
  networkMonitor: NetworkMonitor;
  fileService: FileService;
  shareService: ShareService;
  crashReporter: CrashReporter;
  /** This is the base URL of the HTTP functions. */
  functionsUrl: string;
  /** The default is the URL of `getRestaurantPage`. */
  pageBaseUrl?: string;
  privacyPolicyUrl: string;
  timeouts: Timeouts;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
