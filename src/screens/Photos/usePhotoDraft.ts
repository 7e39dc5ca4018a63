import {useState} from 'react';
import {showErrorToast} from '../../components';
import {type PhotoSource, usePhotoSource} from '../../components/Photo';
import type {LocalFile} from '../../device/files';
import {useDevice, useSession} from '../../hooks';
import {enqueuePhoto} from '../../sync/photos/photoQueue';
import type {PhotoTarget} from '../../sync/photos/photoUploads.slice';

export interface PhotoDraft {
  source: PhotoSource | null;
  isChanged: boolean;
  /** Null removes the photo. */
  setFile(file: LocalFile | null): void;
  /** Runs `saveRecord`, and queues the photo if it succeeds. Resolves with whether it did. */
  saveWithRecord(
    subject: string,
    saveRecord: () => Promise<boolean>,
  ): Promise<boolean>;
}

/** The photo in an editor, which changes nothing until the editor saves. */
export function usePhotoDraft(
  target: PhotoTarget,
  photoUrl: string | null = null,
): PhotoDraft {
  const {files} = useDevice();
  const {persistedStore} = useSession();
  const savedSource = usePhotoSource({id: target.recordId, photoUrl});
  const [pickedFile, setFile] = useState<LocalFile | null>();
  const source = pickedFile === undefined ? savedSource : pickedFile;
  const isChanged = source !== savedSource;

  const saveWithRecord: PhotoDraft['saveWithRecord'] = async (
    subject,
    saveRecord,
  ) => {
    if (!isChanged) {
      return saveRecord();
    }
    let file: LocalFile | null;
    try {
      // The copy comes first, so that a full storage leaves the form open with nothing saved.
      file = pickedFile ? await files.copyToDurableStorage(pickedFile) : null;
    } catch {
      showErrorToast({code: 'storage_full'});
      return false;
    }
    const isSaved = await saveRecord();
    if (isSaved) {
      await enqueuePhoto(persistedStore, files, {
        ...target,
        file,
        subject,
      }).catch(showErrorToast);
    } else if (file) {
      await files.removeFile(file);
    }
    return isSaved;
  };

  return {source, isChanged, setFile, saveWithRecord};
}
