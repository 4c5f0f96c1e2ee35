import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { FileSharing } from '../interfaces/device';

// Hermes provides TextEncoder, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const fileSharing: FileSharing = {
  async shareCsv(fileName, content) {
    await Share.open({
      // The library writes a data URL to a cache file and shares that, so no intent size limit applies.
      url: `data:text/csv;base64,${fromByteArray(new TextEncoder().encode(content))}`,
      type: 'text/csv',
      // On Android the library appends the extension of the MIME type.
      filename: Platform.OS === 'android' ? fileName.replace(/\.csv$/, '') : fileName,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
