import { blobOf } from './browser-handles';
import type { OutgoingFile, Sharing } from './sharing.types';

/** The browser reads the address after the click returns. */
const DOWNLOAD_URL_LIFE_MS = 60_000;

async function fileOf({ uri, name, mediaType }: OutgoingFile): Promise<File> {
  return new File([await blobOf(uri)], name, { type: mediaType });
}

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFE_MS);
}

async function share(data: ShareData): Promise<void> {
  try {
    await navigator.share(data);
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  }
}

export const sharing: Sharing = {
  async sendFiles(outgoing) {
    const files = await Promise.all(outgoing.map(fileOf));
    if (navigator.canShare?.({ files })) await share({ files });
    else files.forEach(download);
  },

  openWith: async (outgoing) => download(await fileOf(outgoing)),

  // The browser's own viewer prints it. Loading it in a hidden frame instead crashed the page.
  print: (pdf) => sharing.openWith(pdf),

  async sendText(text) {
    if (navigator.canShare?.({ text })) {
      await share({ text });
      return 'shared';
    }
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
