import {useEffect} from 'react';
import {useDevice, useSession} from '../../hooks';
import {PhotoUploader} from '../../sync/photos/PhotoUploader';

export function usePhotoUploads(): void {
  const {api, engine, persistedStore} = useSession();
  const {crashReporter, files} = useDevice();
  useEffect(
    () =>
      new PhotoUploader({
        api,
        files,
        persistedStore,
        pull: engine.pull,
        reportError: error => crashReporter.reportError(error),
      }).start(),
    [api, crashReporter, engine, files, persistedStore],
  );
}
