import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile, SharedFile } from '@/lib/files';

function openFile({ name, uri, size }: SharedFile & { size?: number }): PickedFile {
  const file = new File(uri);
  return { name, sizeBytes: size ?? file.size, read: () => file.bytes() };
}

/** Empty if the user cancels. Any file can be chosen: phones agree on no type for GPX, nor even for CSV. */
export async function pickFiles({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(openFile);
}

/** Takes file and content URIs. */
export const openSharedFiles = async (files: readonly SharedFile[]): Promise<PickedFile[]> =>
  files.map(openFile);
