import type {
  AppStateMonitor,
  AppVisibility,
  HapticEffect,
  Haptics,
  KeyValueStore,
} from '../../platform/device';

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

export class FakeAppState implements AppStateMonitor {
  private readonly listeners = new Set<(visibility: AppVisibility) => void>();

  subscribe(listener: (visibility: AppVisibility) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setVisibility(visibility: AppVisibility): void {
    for (const listener of [...this.listeners]) listener(visibility);
  }
}

export class FakeHaptics implements Haptics {
  readonly effects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.effects.push(effect);
  }
}

// Shared by all devices, so that records from two devices in one test never have the same id.
let idCount = 0;

export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}
