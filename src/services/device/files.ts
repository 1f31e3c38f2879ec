import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/lib/files';

/** Empty if the user cancels. Any file can be chosen: phones agree on no type for GPX, nor even for CSV. */
export async function pickFiles({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, size, uri }) => {
    const file = new File(uri);
    return { name, sizeBytes: size ?? file.size, read: () => file.bytes() };
  });
}
