import {useEffect} from 'react';
import {useSession} from '../hooks';
import {useDueReminders} from '../screens/Checkouts/useDueReminders';
import {useLockboxKeyCleanup} from '../screens/Lockbox/useLockboxKeyCleanup';
import {usePushNotifications} from '../screens/Notifications/usePushNotifications';
import {usePhotoUploads} from '../screens/Photos/usePhotoUploads';
import {keepIndexesWarm} from '../sync/view/warmIndexes';

/** Work that runs for as long as a member is signed in, whichever screen is open. */
export function BackgroundTasks() {
  const {engine} = useSession();
  useEffect(() => keepIndexesWarm(engine), [engine]);
  useDueReminders();
  useLockboxKeyCleanup();
  usePhotoUploads();
  usePushNotifications();
  return null;
}
