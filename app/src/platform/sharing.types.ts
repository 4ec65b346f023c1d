export interface OutgoingFile {
  uri: string;
  name: string;
  /** A registered media type, such as `application/pdf`. */
  mediaType: string;
}

/** Hands things to other apps. Each call settles quietly when the user cancels. */
export interface Sharing {
  sendFiles(outgoing: OutgoingFile[]): Promise<void>;
  openWith(outgoing: OutgoingFile): Promise<void>;
  print(pdf: OutgoingFile): Promise<void>;
  /** Says `copied` where there is no share sheet and the text went to the clipboard. */
  sendText(text: string): Promise<'shared' | 'copied'>;
}
