import type { Sharing } from '@/platform/types';

export const sharing: Sharing = {
  async shareTextFile(fileName, mimeType, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  /** The browser's print dialog can save the page as a PDF. */
  async sharePdf(_fileName, html) {
    const reportWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    reportWindow?.addEventListener('load', () => reportWindow.print());
  },

  deleteSharedFiles: async () => undefined,
};
