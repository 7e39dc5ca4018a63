export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Resolves with null if the user cancels. */
export type FileChooser = () => Promise<FileContent | null>;

// A queued photo is kept in localStorage, which holds about 5 MB.
const MAX_PHOTO_SIDE = 1024;

function openFileInput(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function readBlob(name: string, blob: Blob): Promise<FileContent> {
  return {
    name,
    mimeType: blob.type || 'application/octet-stream',
    bytes: new Uint8Array(await blob.arrayBuffer()),
  };
}

export const chooseBrowserDocument: FileChooser = async () => {
  const file = await openFileInput('');
  return file && readBlob(file.name, file);
};

export const chooseBrowserPhoto: FileChooser = async () => {
  const file = await openFileInput('image/*');
  if (!file) {
    return null;
  }
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return readBlob(
    'photo.jpg',
    await canvas.convertToBlob({type: 'image/jpeg', quality: 0.8}),
  );
};

export function downloadBrowserFile({
  name,
  mimeType,
  bytes,
}: FileContent): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], {type: mimeType}),
  );
  link.download = name;
  link.click();
}
