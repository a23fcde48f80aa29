export function createBlob(bytes: Uint8Array, mimeType?: string): Blob {
  return new Blob([new Uint8Array(bytes)], { type: mimeType });
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`url ${url} returned status ${response.status}`);
  return readBlobBytes(await response.blob());
}

export function downloadFile(fileName: string, bytes: Uint8Array, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(createBlob(bytes, mimeType));
  link.download = fileName;
  link.click();
}

/** Opens the browser's file chooser. Resolves to an empty list if the user cancels. */
export function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}
