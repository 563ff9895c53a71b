import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Repository } from '../../storage';

/** Names the SQLite file on the device. Changing it would orphan every user's data. */
const DATABASE_NAME = 'joulekit';

export function createRepository(): Repository {
  return createAsyncStorage(DATABASE_NAME);
}
