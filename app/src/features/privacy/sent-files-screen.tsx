import { useQuery } from '@tanstack/react-query';
import { desc, eq, inArray } from 'drizzle-orm';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { db } from '@/db/database';
import { jobs, sharedLinks, type Upload, uploads } from '@/db/job-tables';
import { hostOf } from '@/remote/network';
import { deleteUpload, isOnServer, settleUploads, UPLOADS_KEY, uploadsChanged } from '@/remote/uploads';
import { Button, IconButton } from '@/ui/button';
import { confirm } from '@/ui/dialogs';
import { EmptyState, Loading } from '@/ui/empty-state';
import { formatDate, formatSize } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { showToast } from '@/ui/toast';
import { cancelJob } from '../jobs/job-runner';
import { formatExpiry } from '../links/format-expiry';
import { shareLinkText } from '../links/send-links';

interface SentFile extends Upload {
  url?: string;
}

const PURPOSES: Record<Upload['purpose'], string> = {
  convert: 'To convert',
  compress: 'To compress',
  link: 'For a link',
};

async function listSentFiles(): Promise<SentFile[]> {
  const urls = new Map((await db.select().from(sharedLinks)).map(({ fileKey, url }) => [fileKey, url]));
  const sent = await db.select().from(uploads).orderBy(desc(uploads.createdAt));
  return sent.map((upload) => ({ ...upload, url: urls.get(upload.fileKey) }));
}

function describe({ purpose, sizeBytes, serverUrl, unlockedUri, state }: Upload): string {
  const parts = [
    PURPOSES[purpose],
    unlockedUri && 'unlocked copy',
    state === 'partial' && 'partly sent',
    formatSize(sizeBytes),
    hostOf(serverUrl),
  ];
  return parts.filter(Boolean).join(' · ');
}

async function askToDelete({ name, url, fileKey }: SentFile): Promise<void> {
  const question = url
    ? {
        title: 'Revoke this link?',
        message: `The link stops working, and ${name} is deleted from the server.`,
        action: 'Revoke link',
      }
    : {
        title: 'Delete from the server?',
        message: `Any job that is using ${name} is cancelled.`,
        action: 'Delete now',
      };
  if (!(await confirm({ ...question, message: `${question.message} Your own copy stays.`, danger: true })))
    return;
  for (const { id } of await db.select().from(jobs).where(eq(jobs.fileKey, fileKey))) await cancelJob(id);
  if (await deleteUpload(fileKey)) showToast(url ? 'Link revoked' : 'Deleted from the server');
  else showToast('The server can’t be reached. The app will keep trying.');
}

async function forget(gone: Upload[]): Promise<void> {
  await settleUploads();
  await db.delete(uploads).where(
    inArray(
      uploads.fileKey,
      gone.map(({ fileKey }) => fileKey),
    ),
  );
  await uploadsChanged();
}

function StoredRow({ file }: { file: SentFile }): ReactNode {
  const { name, url, state, expiresAt } = file;
  const fate = `${state === 'deleting' ? 'Waiting to be deleted; expires' : 'Expires'} ${formatExpiry(expiresAt)}`;
  return (
    <Row
      icon={url ? Link : Cloud}
      title={name}
      detail={`${describe(file)}\n${fate}`}
      trailing={
        <>
          {url && state !== 'deleting' && (
            <IconButton
              icon={Share}
              label={`Share the link to ${name}`}
              colour="accent"
              onPress={() => shareLinkText(url)}
            />
          )}
          <IconButton
            icon={Trash}
            label={url ? `Revoke the link to ${name}` : `Delete ${name} from the server`}
            colour="danger"
            onPress={() => askToDelete(file)}
          />
        </>
      }
    />
  );
}

export function SentFilesScreen(): ReactNode {
  const { data: sent } = useQuery({ queryKey: [UPLOADS_KEY], queryFn: listSentFiles, throwOnError: true });
  const stored = sent?.filter(isOnServer) ?? [];
  const gone = sent?.filter((file) => !isOnServer(file)) ?? [];
  return (
    <Screen title="What left this phone">
      {!sent && <Loading label="Loading uploads" />}
      {sent?.length === 0 && (
        <EmptyState
          icon={ShieldCheck}
          title="Nothing is on a server"
          message="Files that you upload to convert, compress or link to are listed here, and you can delete them from here."
        />
      )}
      {stored.length > 0 && (
        <Section title="On a server now">
          {stored.map((file) => (
            <StoredRow key={file.fileKey} file={file} />
          ))}
        </Section>
      )}
      {gone.length > 0 && (
        <Section title="Deleted from the server">
          {gone.map((file) => (
            <Row
              key={file.fileKey}
              leading={<Icon glyph={CloudOff} colour="muted" />}
              title={file.name}
              detail={`${describe(file)}\nSent: ${formatDate(file.createdAt)}`}
            />
          ))}
          <Button label="Clear this history" kind="plain" onPress={() => forget(gone)} />
        </Section>
      )}
    </Screen>
  );
}
