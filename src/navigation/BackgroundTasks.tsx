import {useDueReminders} from '../screens/Checkouts/useDueReminders';
import {useLockboxKeyCleanup} from '../screens/Lockbox/useLockboxKeyCleanup';
import {usePushNotifications} from '../screens/Notifications/usePushNotifications';
import {usePhotoUploads} from '../screens/Photos/usePhotoUploads';

/** Work that runs for as long as a member is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useDueReminders();
  useLockboxKeyCleanup();
  usePhotoUploads();
  usePushNotifications();
  return null;
}
