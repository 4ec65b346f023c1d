// A script of its own in old syntax, so that it runs even where the page's script does not parse.
import { PAGE_UNSUPPORTED } from '#contract/page-signals';
import { sendToApp } from './transport';

// `toSorted` came with Chrome 110 and OffscreenCanvas with Safari 16.4; Lockdown Mode removes WebAssembly.
const supported = 'toSorted' in Array.prototype && 'OffscreenCanvas' in window && 'WebAssembly' in window;
if (!supported) sendToApp(PAGE_UNSUPPORTED);
