// Hands text and files to the phone's share sheet.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { fileName, type FileType, fileTypes } from '@/lib/files';
import { diagnostics, logAndReturn } from './log';

/** `offered` needs no notice: the user saw the share sheet or the download, and may have closed it. */
export type ShareOutcome = 'offered' | 'copied' | 'failed';

export const shareText = (message: string): Promise<ShareOutcome> =>
  Share.share({ message }).then(() => 'offered', logAndReturn('device.shareTextFailed', 'failed'));

async function shareFile(
  title: string,
  type: FileType,
  fill: (file: File) => unknown,
): Promise<ShareOutcome> {
  try {
    const file = new File(Paths.cache, fileName(title, type));
    await fill(file);
    await shareAsync(file.uri, { ...fileTypes[type], dialogTitle: title });
    return 'offered';
  } catch (error) {
    diagnostics.logError('device.shareFileFailed', error);
    return 'failed';
  }
}

export const shareTextFile = (title: string, type: FileType, text: string): Promise<ShareOutcome> =>
  shareFile(title, type, (file) => {
    file.create({ overwrite: true });
    file.write(text);
  });

/** Shares a copy named after the title, since expo-print names its files at random. */
export const shareFileAt = (title: string, type: FileType, uri: string): Promise<ShareOutcome> =>
  shareFile(title, type, (file) => new File(uri).copy(file, { overwrite: true }));
