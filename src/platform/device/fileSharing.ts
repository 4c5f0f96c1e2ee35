import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createFrameYielder } from '../../store/account/createFrameYielder';
import type { FileSharing } from '../interfaces/device';

// Hermes provides TextEncoder, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** A multiple of 3, so that only the last chunk has base64 padding. */
const CHUNK_BYTE_COUNT = 12_000;

/** Yields to the UI between chunks: the export of a long history has several megabytes. */
async function encodeBase64(text: string): Promise<string> {
  const bytes = new TextEncoder().encode(text);
  const yieldFrame = createFrameYielder();
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(fromByteArray(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
    await yieldFrame();
  }
  return chunks.join('');
}

export const fileSharing: FileSharing = {
  async shareCsv(fileName, content) {
    await Share.open({
      // The library writes a data URL to a cache file and shares that, so no intent size limit applies.
      url: `data:text/csv;base64,${await encodeBase64(content)}`,
      type: 'text/csv',
      // On Android the library appends the extension of the MIME type.
      filename: Platform.OS === 'android' ? fileName.replace(/\.csv$/, '') : fileName,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
