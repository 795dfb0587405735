import { browserStore } from './browserStore';
import type { DeviceStore } from './store';

export function openStore(userId: string): DeviceStore {
  return browserStore(() => localStorage, userId);
}
