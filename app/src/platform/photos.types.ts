import type { IncomingFile } from './pick-files';

export interface Photos {
  /** In the order that they were tapped, where the system says. Empty when the user cancels. */
  pick(): Promise<IncomingFile[]>;
  /** A JPEG copy of a HEIC photo, which a phone can decode though its WebView cannot. Else the file itself. */
  makeReadable(file: IncomingFile): Promise<IncomingFile>;
  /** Frees what a picker or `makeReadable` holds for a file. */
  release(file: IncomingFile): Promise<void>;
}
