import type { ReactNode, Ref } from 'react';

export interface PageFrameHandle {
  send(text: string): void;
}

export interface PageFrameProps {
  ref: Ref<PageFrameHandle>;
  html: string;
  /** Its accessible name. */
  title: string;
  onMessage(text: string): void;
  /** The system ended the page's process; this frame will never show anything again. */
  onGone(): void;
}

/** Fills its parent with a page that has no network, storage or files: only strings go in and out. */
export type PageFrameComponent = (props: PageFrameProps) => ReactNode;
