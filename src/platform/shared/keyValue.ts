import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../services/keyValue';

/** SQLite on phones, IndexedDB in a browser. */
export const keyValue: KeyValueStore = createAsyncStorage('hailcard');
