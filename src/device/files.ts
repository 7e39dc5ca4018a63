export interface LocalFile {
  /** An address that <Image> and PdfView can show. */
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number;
}

export interface FileStore {
  /** Copies `file` to storage that survives restarts and that the system never purges. */
  copyToDurableStorage(file: LocalFile): Promise<LocalFile>;
  writeTemporaryFile(
    name: string,
    mimeType: string,
    bytes: Uint8Array,
  ): Promise<LocalFile>;
  /** Returns the URI of a cached copy of `url`, and downloads it first if there is none. */
  getCachedDownload(
    url: string,
    headers: Record<string, string>,
  ): Promise<string>;
  readBytes(file: LocalFile): Promise<Uint8Array>;
  removeFile(file: LocalFile): Promise<void>;
  clearTemporaryFiles(): Promise<void>;
  clearCachedDownloads(): Promise<void>;
  /** Adds `file` to a multipart body, in the form that this platform's HTTP client sends. */
  appendUploadPart(
    form: FormData,
    fieldName: string,
    file: LocalFile,
  ): Promise<void>;
}
