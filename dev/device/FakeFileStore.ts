import {base64} from '@scure/base';
import type {FileStore, LocalFile} from '../../src/device/files';

/**
 * Temporary files are Blobs. A durable file is a data URI, so it survives a
 * reload of the preview wherever the app has stored its `uri`.
 */
export class FakeFileStore implements FileStore {
  /** Makes writes and copies reject. */
  isFull = false;
  readonly durableUris = new Set<string>();
  readonly temporaryFiles = new Map<string, Blob>();
  readonly cachedDownloads = new Map<string, string>();
  private readonly removedUris = new Set<string>();

  async copyToDurableStorage(file: LocalFile): Promise<LocalFile> {
    this.assertWritable(file.name);
    const content = base64.encode(await this.readBytes(file));
    const uri = `data:${file.mimeType};id=${crypto.randomUUID()};base64,${content}`;
    this.durableUris.add(uri);
    return {...file, uri};
  }

  async writeTemporaryFile(
    name: string,
    mimeType: string,
    bytes: Uint8Array,
  ): Promise<LocalFile> {
    this.assertWritable(name);
    const blob = new Blob([new Uint8Array(bytes)], {type: mimeType});
    const uri = URL.createObjectURL(blob);
    this.temporaryFiles.set(uri, blob);
    return {uri, name, mimeType, byteCount: bytes.length};
  }

  async getCachedDownload(
    url: string,
    headers: Record<string, string>,
  ): Promise<string> {
    const cachedUri = this.cachedDownloads.get(url);
    if (cachedUri) {
      return cachedUri;
    }
    const response = await fetch(url, {headers});
    if (!response.ok) {
      throw new Error(`Download failed with status ${response.status}`);
    }
    const uri = URL.createObjectURL(await response.blob());
    this.cachedDownloads.set(url, uri);
    return uri;
  }

  async readBytes(file: LocalFile): Promise<Uint8Array> {
    return new Uint8Array(await this.getBlob(file).arrayBuffer());
  }

  async removeFile(file: LocalFile): Promise<void> {
    this.temporaryFiles.delete(file.uri);
    this.durableUris.delete(file.uri);
    this.removedUris.add(file.uri);
  }

  async clearTemporaryFiles(): Promise<void> {
    this.temporaryFiles.clear();
  }

  async clearCachedDownloads(): Promise<void> {
    this.cachedDownloads.clear();
  }

  async appendUploadPart(
    form: FormData,
    fieldName: string,
    file: LocalFile,
  ): Promise<void> {
    form.append(
      fieldName,
      new File([this.getBlob(file)], file.name, {type: file.mimeType}),
    );
  }

  private getBlob({uri, name, mimeType}: LocalFile): Blob {
    if (uri.startsWith('data:') && !this.removedUris.has(uri)) {
      const bytes = base64.decode(uri.slice(uri.indexOf(',') + 1));
      return new Blob([new Uint8Array(bytes)], {type: mimeType});
    }
    const blob = this.temporaryFiles.get(uri);
    if (!blob) {
      throw new Error(`File "${name}" does not exist`);
    }
    return blob;
  }

  private assertWritable(name: string): void {
    if (this.isFull) {
      throw new Error(`Cannot write file "${name}": storage is full`);
    }
  }
}
