import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueService } from '@/services/device';

export const keyValue: KeyValueService = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
};
