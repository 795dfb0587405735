import type { Channel } from '@savings-rate/domain/records/alerts';

export interface Device {
  platform: 'ios' | 'android' | 'web';
  /** Where a push service would find it. The local version needs none. */
  pushToken?: string;
}

/** In the user's language. */
export interface Message {
  /** The same on every attempt, so that a receiver can drop a repeat. */
  id: string;
  topic: string;
  title: string;
  body: string;
}

/** Carries messages out of the server. Features call `notify`, which queues and retries them. */
export interface Notifier {
  registerDevice(userId: string, device: Device): Promise<void>;
  /** False for a channel that is only logged, whose messages are shown in the app instead. */
  delivers(channel: Channel): boolean;
  /** Rejects when the message should be tried again later, or with a PermanentFailure when it should not. */
  send(channel: Channel, userId: string, message: Message): Promise<void>;
  sendCode(phone: string): Promise<void>;
  checkCode(phone: string, code: string): Promise<boolean>;
}
