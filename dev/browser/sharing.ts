import type { Sharing } from '@tinlet/mobile/src/adapters/Sharing';

function downloadText(fileName: string, mimeType: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** What a phone would hand to the share sheet becomes a download. */
export const browserSharing: Sharing = {
  shareTextFile: async ({ fileName, mimeType, text }) => downloadText(fileName, mimeType, text),
  shareMessage: async message => downloadText('message.txt', 'text/plain', message),
};
