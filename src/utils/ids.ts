import uuid from 'react-native-uuid';

/** Returns a UUID for a record or an operation. It is not unpredictable enough for a secret. */
export function generateId(): string {
  return uuid.v4();
}
