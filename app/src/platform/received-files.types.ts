import type { IncomingFile } from './pick-files';

/** Fetches the files that were handed over, so that they can be read by ranges. */
export type Delivery = () => Promise<IncomingFile[]>;

/** Hears of files that others hand to the app, those that were waiting too. Returns how to stop. */
export type OnFilesReceived = (receive: (delivery: Delivery) => void) => () => void;
