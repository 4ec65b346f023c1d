import { environment } from '@/platform/environment';
import { reportError } from '@/platform/report-error';
import { removeOldDrafts } from '@/storage/drafts';
import { attempt } from '@/ui/toast';
import { finishDeletions } from '../library/delete-documents';
import { refreshDeviceIndex } from '../library/device-index';
import { importPdfs } from '../library/import-files';

/** Started once at launch, after the database has opened. None of it holds up the first screen. */
export function startBackgroundWork(): void {
  removeOldDrafts().catch(reportError);
  finishDeletions().then(refreshDeviceIndex).catch(reportError);
  environment.onFilesDropped((dropped) => attempt(() => importPdfs(dropped)));
}
