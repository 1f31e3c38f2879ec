import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/lib/files';

export async function pickFiles({ multiple = false } = {}): Promise<PickedFile[]> {
  const { output } = await getDocumentAsync({ multiple, base64: false });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    sizeBytes: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}
