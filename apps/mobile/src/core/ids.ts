import { device } from './device';

/** An id for a record that this device creates. */
export function newId(): string {
  return device.newId();
}
