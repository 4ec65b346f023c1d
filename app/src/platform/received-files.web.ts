import type { IncomingFile } from './pick-files';
import { pickedBlobs } from './picked-blobs';
import type { OnFilesReceived } from './received-files.types';

declare global {
  interface Window {
    /** Files that the system opened with the installed app. */
    launchQueue?: { setConsumer(consume: (launch: { files: FileSystemFileHandle[] }) => void): void };
  }
}

function incoming(file: File): IncomingFile {
  const uri = URL.createObjectURL(file);
  pickedBlobs.set(uri, file);
  return { uri, name: file.name };
}

export const onFilesReceived: OnFilesReceived = (receive) => {
  const listening = new AbortController();
  const takeDropped = (event: DragEvent): void => {
    event.preventDefault();
    const dropped = [...(event.dataTransfer?.files ?? [])].map(incoming);
    if (dropped.length > 0) receive(async () => dropped);
  };
  window.addEventListener('dragover', (event) => event.preventDefault(), { signal: listening.signal });
  window.addEventListener('drop', takeDropped, { signal: listening.signal });
  window.launchQueue?.setConsumer(({ files }) => {
    if (files.length > 0)
      receive(() => Promise.all(files.map(async (handle) => incoming(await handle.getFile()))));
  });
  return () => listening.abort();
};
