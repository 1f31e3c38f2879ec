// What other apps hand to Legwork: a link, a shared text, or files that were opened or shared.
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import type { SharedFile } from '@/lib/files';
import type { Unsubscribe } from '@/lib/ports';

export type IncomingContent =
  { kind: 'link' | 'text'; text: string } | { kind: 'files'; files: SharedFile[] };

const FILE_URI = /^(file|content):\/\//;

/** Android mounts the app again for each new activity, and `getInitialURL` may then repeat its result. */
let deliveredLaunchLink: string | null = null;

const createFileContent = (uris: string[]): IncomingContent => ({
  kind: 'files',
  files: uris.map((uri) => ({ uri, name: decodeURIComponent(uri).replace(/.*\//, '') })),
});

/** Reads and clears what Android's share sheet sent. */
function takeSharedContent(): IncomingContent | null {
  const payloads = Platform.OS === 'android' ? getSharedPayloads() : [];
  if (payloads.length === 0) return null;
  clearSharedPayloads();
  const values = payloads.map(({ value }) => value);
  const isFiles = values.every((value) => FILE_URI.test(value));
  return isFiles ? createFileContent(values) : { kind: 'text', text: values.join('\n') };
}

function readContent(url: string | null): IncomingContent | null {
  const sharedContent = takeSharedContent();
  if (sharedContent || !url) return sharedContent;
  return FILE_URI.test(url) ? createFileContent([url]) : { kind: 'link', text: url };
}

/** Calls `listener` once for the content that launched the app, and once for each that arrives afterwards. */
export function subscribeToIncomingContent(listener: (content: IncomingContent) => void): Unsubscribe {
  void Linking.getInitialURL().then((url) => {
    const content = readContent(url === deliveredLaunchLink ? null : url);
    deliveredLaunchLink = url && !FILE_URI.test(url) ? url : null;
    if (content) listener(content);
  });
  const subscription = Linking.addEventListener('url', ({ url }) => {
    const content = readContent(url);
    if (content) listener(content);
  });
  return () => subscription.remove();
}
