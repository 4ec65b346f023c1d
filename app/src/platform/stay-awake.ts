import { environment } from './environment';
import { reportError } from './report-error';

let workUnderWay = 0;

/** For long work that the user waits for: a phone that locks itself suspends the app, and the work with it. */
export async function whileAwake<T>(work: () => Promise<T>): Promise<T> {
  if (++workUnderWay === 1) environment.keepScreenOn(true).catch(reportError);
  try {
    return await work();
  } finally {
    if (--workUnderWay === 0) environment.keepScreenOn(false).catch(reportError);
  }
}
