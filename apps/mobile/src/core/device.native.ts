import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';
import type { Device } from './device';

// Left to itself, NetInfo would ping a third party. Syncing already tells whether our server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keychain = (): StateStorage => ({
  getItem: (key) => SecureStore.getItem(key, THIS_DEVICE_ONLY),
  setItem: (key, value) => SecureStore.setItem(key, value, THIS_DEVICE_ONLY),
  removeItem: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE_ONLY),
});

const nothing = (): void => undefined;

export const device: Device = {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '') ?? '',
  choosesServer: true,
  settings: keychain,
  secrets: keychain,
  newId: randomUUID,
  watchSyncCues: (listener) => NetInfo.addEventListener(listener),
  declareLanguage: nothing,
  forgetLocation: nothing,
  askBeforeClosing: () => nothing,
};
