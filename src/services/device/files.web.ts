import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, SharedFile } from '@/lib/files';

const openBlob = (name: string, blob: Blob): PickedFile => ({
  name,
  sizeBytes: blob.size,
  read: async () => new Uint8Array(await blob.arrayBuffer()),
});

export async function pickFiles({ multiple = false } = {}): Promise<PickedFile[]> {
  const { output } = await getDocumentAsync({ multiple, base64: false });
  return Array.from(output ?? [], (file) => openBlob(file.name, file));
}

/** Takes blob and data URLs. */
export const openSharedFiles = (files: readonly SharedFile[]): Promise<PickedFile[]> =>
  Promise.all(files.map(async ({ name, uri }) => openBlob(name, await (await fetch(uri)).blob())));
