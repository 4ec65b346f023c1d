import { and, eq, lte, ne, or } from 'drizzle-orm';
import { addNetworkStateListener } from 'expo-network';
import { errorCodeOf } from '#contract/errors';
import { db } from '@/db/database';
import { type Upload, uploads } from '@/db/job-tables';
import { queryClient } from '@/db/query-client';
import { files } from '@/platform/files';
import { reportError } from '@/platform/report-error';
import { sendOnce, unlessGone } from './request';

const RETRY_DELETION_MS = 60_000;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

export const UPLOADS_KEY = 'uploads';
export const uploadsChanged = (): Promise<void> => queryClient.invalidateQueries({ queryKey: [UPLOADS_KEY] });

export const isOnServer = ({ state, expiresAt }: Upload): boolean =>
  state !== 'gone' && expiresAt > Date.now();

export async function getUpload(fileKey: string): Promise<Upload | undefined> {
  return (await db.select().from(uploads).where(eq(uploads.fileKey, fileKey)))[0];
}

export async function updateUpload(fileKey: string, values: Partial<Upload>): Promise<void> {
  await db.update(uploads).set(values).where(eq(uploads.fileKey, fileKey));
  await uploadsChanged();
}

async function deleteFromServer({ serverUrl, remoteJobId, fileKey }: Upload): Promise<void> {
  const connection = { serverUrl, signal: new AbortController().signal };
  if (remoteJobId) await unlessGone(sendOnce(connection, { method: 'DELETE', path: `/jobs/${remoteJobId}` }));
  await unlessGone(sendOnce(connection, { method: 'DELETE', path: `/files/${fileKey}` }));
}

/**
 * Deletes an upload from its server, with its job's result and its link. False if the server cannot
 * be reached now; `settleUploads` then tries again.
 */
export async function deleteUpload(fileKey: string): Promise<boolean> {
  const upload = await getUpload(fileKey);
  if (!upload || upload.state === 'gone') return true;
  await updateUpload(fileKey, { state: 'deleting' });
  if (upload.unlockedUri) await files.remove(upload.unlockedUri);
  try {
    await deleteFromServer(upload);
  } catch (error) {
    // Past its expiry it has gone, whatever the server now says.
    if (isOnServer(upload)) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => settleUploads().catch(reportError), RETRY_DELETION_MS);
      if (errorCodeOf(error) !== 'unreachable') throw error;
      return false;
    }
  }
  await updateUpload(fileKey, { state: 'gone' });
  return true;
}

/** Finishes the deletions that were put off, and those that time has done. */
export async function settleUploads(): Promise<void> {
  const isDue = or(
    eq(uploads.state, 'deleting'),
    and(ne(uploads.state, 'gone'), lte(uploads.expiresAt, Date.now())),
  );
  // One server's refusal must not keep files on the others.
  for (const { fileKey } of await db.select().from(uploads).where(isDue))
    await deleteUpload(fileKey).catch(reportError);
}

export function keepUploadsSettled(): void {
  settleUploads().catch(reportError);
  addNetworkStateListener(({ isConnected }) => isConnected && settleUploads().catch(reportError));
}
