import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../types';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

export const sharing: Sharing = {
  async shareTextFile(fileName, mimeType, content) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html });
    const file = prepareExportFile(fileName);
    new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
