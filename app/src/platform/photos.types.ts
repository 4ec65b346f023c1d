import type { IncomingFile } from './pick-files';

export interface Photos {
  /** In the order that they were tapped, where the system says. Empty when the user cancels. */
  pick(): Promise<IncomingFile[]>;
  /** The file itself if the workbench can read it, or else a copy: of a HEIC photo, as a JPEG. */
  makeReadable(file: IncomingFile): Promise<IncomingFile>;
  /** Frees what a picker or `makeReadable` holds for a file. */
  release(file: IncomingFile): Promise<void>;
}
