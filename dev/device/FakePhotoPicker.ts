import type {FileStore, LocalFile} from '../../src/device/files';
import {
  PermissionDeniedError,
  type PhotoPicker,
} from '../../src/device/pickers';
import type {FileChooser} from './browserFiles';

export class FakePhotoPicker implements PhotoPicker {
  /** The JPEG bytes of the next pick only. */
  nextPhoto: Uint8Array | null = null;
  isPermissionDenied = false;
  lastSource: 'camera' | 'library' | null = null;

  constructor(
    private readonly files: FileStore,
    private readonly chooseFile?: FileChooser,
  ) {}

  async pickPhoto(source: 'camera' | 'library'): Promise<LocalFile | null> {
    this.lastSource = source;
    if (this.isPermissionDenied) {
      throw new PermissionDeniedError(
        `Permission for source "${source}" is denied`,
      );
    }
    const bytes = this.nextPhoto ?? (await this.chooseFile?.())?.bytes;
    this.nextPhoto = null;
    return bytes
      ? this.files.writeTemporaryFile('photo.jpg', 'image/jpeg', bytes)
      : null;
  }
}
