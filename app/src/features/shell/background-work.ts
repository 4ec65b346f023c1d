import { environment } from '@/platform/environment';
import { onFilesReceived } from '@/platform/received-files';
import { reportError } from '@/platform/report-error';
import { removeOldDrafts } from '@/storage/drafts';
import { attempt } from '@/ui/toast';
import { keepTextIndexed } from '../content-search/indexer';
import { finishDeletions } from '../library/delete-documents';
import { refreshDeviceIndex } from '../library/device-index';
import { receiveFiles } from '../library/receive-files';

/** Started once at launch, after the database has opened. None of it holds up the first screen. */
export function startBackgroundWork(): void {
  removeOldDrafts().catch(reportError);
  finishDeletions().then(refreshDeviceIndex).catch(reportError);
  keepTextIndexed();
  onFilesReceived((received) => attempt(() => receiveFiles(received)));
  environment.keepAppOffline().catch(reportError);
}
