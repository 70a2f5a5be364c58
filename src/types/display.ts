/** `currency` and `timeZone` come from the restaurant, and the other settings from the phone. */
export interface DisplaySettings {
  currency: string;
  timeZone: string;
  locale: string;
  uses24HourClock: boolean;
}

export type MoneySettings = Pick<DisplaySettings, 'currency' | 'locale'>;
export type ClockSettings = Pick<DisplaySettings, 'uses24HourClock'>;

export interface Option<TValue = string> {
  value: TValue;
  label: string;
}
