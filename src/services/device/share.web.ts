// A browser with no share sheet copies text, and every browser downloads files.
import { fileName, type FileType, fileTypes } from '@/lib/files';
import { MINUTE_MS } from '@/lib/time';
import { copyText } from './clipboard';
import type { ShareOutcome } from './share';

export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
    return 'offered';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
    return (await copyText(text)) ? 'copied' : 'failed';
  }
}

export async function shareFileAt(title: string, type: FileType, uri: string): Promise<ShareOutcome> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName(title, type) }).click();
  return 'offered';
}

export function shareTextFile(title: string, type: FileType, text: string): Promise<ShareOutcome> {
  const uri = URL.createObjectURL(new Blob([text], { type: fileTypes[type].mimeType }));
  setTimeout(() => URL.revokeObjectURL(uri), MINUTE_MS);
  return shareFileAt(title, type, uri);
}
