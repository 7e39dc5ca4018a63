import type {FileStore, LocalFile} from '../../src/device/files';
import type {ShareSheet} from '../../src/device/system';
import type {FileContent} from './browserFiles';

interface ShareTarget {
  receiveFile(file: FileContent): void;
  receiveText(text: string): void;
}

export class FakeShareSheet implements ShareSheet {
  /** Holds the content, because the app may remove a file once it is shared. */
  readonly sharedFiles: FileContent[] = [];
  readonly sharedTexts: {text: string; title: string}[] = [];

  constructor(
    private readonly files: FileStore,
    private readonly target?: ShareTarget,
  ) {}

  async shareFile(file: LocalFile): Promise<void> {
    const content = {
      name: file.name,
      mimeType: file.mimeType,
      bytes: await this.files.readBytes(file),
    };
    this.sharedFiles.push(content);
    this.target?.receiveFile(content);
  }

  async shareText(text: string, title: string): Promise<void> {
    this.sharedTexts.push({text, title});
    this.target?.receiveText(text);
  }
}
