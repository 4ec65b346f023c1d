import type { IncomingFile } from './pick-files';

/** Fetches the files that were handed over, so that they can be read by ranges. */
export type Delivery = () => Promise<IncomingFile[]>;

/** Hears, for as long as the app runs, of files that others hand to it, the ones that launched it too. */
export type OnFilesReceived = (receive: (delivery: Delivery) => void) => void;
