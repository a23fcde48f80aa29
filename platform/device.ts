export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166, such as `GB`. */
  regionCode: string | null;
  /** ISO 4217, such as `GBP`. */
  currencyCode: string | null;
  decimalSeparator: '.' | ',';
  uses24HourClock: boolean;
}

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export type AppVisibility = 'foreground' | 'background';

export interface AppStateMonitor {
  /** The iOS `inactive` state counts as `background`. Returns the function that unsubscribes. */
  subscribe(listener: (visibility: AppVisibility) => void): () => void;
}

export type HapticEffect = 'lift' | 'drop' | 'success';

export interface Haptics {
  /** Never throws. */
  playEffect(effect: HapticEffect): void;
}
