import {createMMKV} from 'react-native-mmkv';
import type {StorageProvider} from '../storage';

export const storage: StorageProvider = {
  openStorage(name) {
    // By default, MMKV discards a whole file whose checksum is wrong.
    const mmkv = createMMKV({id: name, recoveryStrategy: 'recover-on-error'});
    return {
      getString: key => mmkv.getString(key),
      // `set` throws when the write fails, such as on a full disk.
      setString: (key, value) => mmkv.set(key, value),
      removeKey: key => {
        if (!mmkv.remove(key) && mmkv.contains(key)) {
          throw new Error(`Cannot remove key "${key}" from storage "${name}"`);
        }
      },
      getAllKeys: () => mmkv.getAllKeys(),
      clear: () => mmkv.clearAll(),
    };
  },
};
