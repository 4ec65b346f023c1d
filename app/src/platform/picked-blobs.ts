/**
 * What was picked or dropped in a browser, by address. These read from the disk, whereas fetching the
 * address would copy the whole file into memory.
 */
export const pickedBlobs = new Map<string, Blob>();
