/** Reads the files that ship inside the app, by the number that Metro gives each. */
export interface BundledFiles {
  readText(asset: number): Promise<string>;
  readBase64(asset: number, position: number, length: number): Promise<string>;
}
