/** The device's own storage, ids and clock, which the real entry and the dev entry share. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from './services';
import { openConnection } from './storage/open-connection';

export const DEVICE: DeviceServices = {
    openConnection,
    keyValue: AsyncStorage,
    newId: randomUUID,
    now: () => Date.now(),
};
