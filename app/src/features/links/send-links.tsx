import { and, desc, eq, notInArray } from 'drizzle-orm';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import type { CallContext } from '#contract/channel';
import { CodedError } from '#contract/errors';
import { LinkReply } from '#contract/http';
import { db } from '@/db/database';
import { sharedLinks, uploads } from '@/db/job-tables';
import type { Document } from '@/db/library-tables';
import { reportError } from '@/platform/report-error';
import { sharing } from '@/platform/sharing';
import { askJson } from '@/remote/request';
import { sendDocument } from '@/remote/send-document';
import { deleteUpload, uploadsChanged } from '@/remote/uploads';
import { newId } from '@/storage/new-id';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/dialogs';
import { countOf } from '@/ui/format';
import { withProgress } from '@/ui/progress';
import { openSheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { currentServerUrl } from '../settings/server-address';
import { formatExpiry } from './format-expiry';

async function interruptedUpload({ id }: Document): Promise<string | undefined> {
  const unlinked = notInArray(uploads.fileKey, db.select({ fileKey: sharedLinks.fileKey }).from(sharedLinks));
  const isUnfinished = and(eq(uploads.documentId, id), eq(uploads.purpose, 'link'), unlinked);
  return (await db.select().from(uploads).where(isUnfinished).orderBy(desc(uploads.createdAt)))[0]?.fileKey;
}

async function makeLink(
  serverUrl: string,
  document: Document,
  { signal, progress }: CallContext,
  onKey: (key: string) => void,
): Promise<LinkReply> {
  const connection = { serverUrl, signal };
  const earlierKey = await interruptedUpload(document);
  const fileKey = await sendDocument(connection, { document, purpose: 'link', earlierKey, onKey, progress });
  const link = await askJson(
    connection,
    { method: 'POST', path: '/links', json: { fileKey, name: document.name } },
    LinkReply,
  );
  await db.batch([
    db.insert(sharedLinks).values({ id: newId(), documentId: document.id, fileKey, ...link }),
    db.update(uploads).set({ expiresAt: link.expiresAt }).where(eq(uploads.fileKey, fileKey)),
  ]);
  await uploadsChanged();
  return link;
}

/** Cancelling takes back whatever had been sent. */
async function makeLinks(
  serverUrl: string,
  documents: Document[],
  { signal, progress }: CallContext,
): Promise<LinkReply[]> {
  const links: LinkReply[] = [];
  const keys: string[] = [];
  try {
    for (const [index, document] of documents.entries()) {
      const context = {
        signal,
        progress: (fraction: number) => progress((index + fraction) / documents.length),
      };
      links.push(await makeLink(serverUrl, document, context, (key) => keys.push(key)));
    }
    if (signal.aborted) throw new CodedError('cancelled', 'Cancelled');
    return links;
  } finally {
    if (signal.aborted) Promise.all(keys.map(deleteUpload)).catch(reportError);
  }
}

export async function shareLinkText(text: string): Promise<void> {
  if ((await sharing.sendText(text)) === 'copied') showToast('Link copied');
}

export async function sendLinks(documents: Document[]): Promise<void> {
  const serverUrl = currentServerUrl();
  if (!serverUrl) {
    const message = 'A link needs a server to hold the file. Enter the address of one in Settings.';
    if (await confirm({ title: 'No server is set', message, action: 'Open Settings' }))
      router.navigate('/settings');
    return;
  }
  const links = await withProgress('Uploading', (context) => makeLinks(serverUrl, documents, context));
  const isOne = links.length === 1;
  const named = links.map(({ url }, index) => ({ url, name: documents[index]?.name ?? '' }));
  const text = named.map(({ name, url }) => (isOne ? url : `${name}\n${url}`)).join('\n\n');
  // A browser shares only straight after a tap, and the upload may have taken minutes.
  const heading = {
    title: isOne ? 'Your link is ready' : `Your ${countOf(links.length, 'link')} are ready`,
    detail: `Expires ${formatExpiry(Math.min(...links.map(({ expiresAt }) => expiresAt)))}`,
  };
  await openSheet(heading, (close) => (
    <>
      {named.map(({ name, url }) => (
        <View key={url}>
          <Text numberOfLines={1}>{name}</Text>
          <Text selectable variant="detail" colour="accent">
            {url}
          </Text>
        </View>
      ))}
      <Text variant="detail" colour="muted">
        Anyone with a link can download its file. Revoke it any time in Settings, under “What left this
        phone”.
      </Text>
      <Button
        label={isOne ? 'Share link' : 'Share links'}
        icon={Share}
        onPress={() => shareLinkText(text).then(close)}
      />
    </>
  ));
}
