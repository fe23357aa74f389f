import { showToast } from '../../src/shared/components/ToastHost.js';

/** The preview has no share sheet: text shows as a toast, and a file downloads. */
export const browserSharing = {
  async shareText(text) {
    showToast({ message: text, tone: 'accent' });
  },

  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
  },

  // A download leaves no copy in the app.
  async deleteSharedFiles() {},
};
