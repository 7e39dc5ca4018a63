import type {FileStore, LocalFile} from '../../src/device/files';
import type {DocumentPicker} from '../../src/device/pickers';
import type {FileChooser, FileContent} from './browserFiles';

export class FakeDocumentPicker implements DocumentPicker {
  /** The result of the next pick only. */
  nextDocument: FileContent | null = null;

  constructor(
    private readonly files: FileStore,
    private readonly chooseFile?: FileChooser,
  ) {}

  async pickDocument(): Promise<LocalFile | null> {
    const content = this.nextDocument ?? (await this.chooseFile?.());
    this.nextDocument = null;
    return content
      ? this.files.writeTemporaryFile(
          content.name,
          content.mimeType,
          content.bytes,
        )
      : null;
  }
}
