import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import type { Document } from '@/db/library-tables';
import { showMenu } from '@/ui/dialogs';
import { countOf } from '@/ui/format';
import { sendLinks } from '../links/send-links';
import { readyToSend } from '../ocr/wait-for-text';
import { sendFiles } from './send-files';

export async function showShareSheet(chosen: Document[]): Promise<void> {
  const documents = await readyToSend(chosen);
  const only = documents.length === 1 ? documents[0] : undefined;
  await showMenu({ title: 'Share', detail: only?.name ?? countOf(documents.length, 'file') }, [
    {
      icon: Send,
      title: 'Send file',
      detail: 'As an attachment, through another app',
      onPress: () => sendFiles(documents),
    },
    {
      icon: Link,
      title: 'Send link',
      detail: `Uploads the ${only ? 'file' : 'files'}; a link lasts 7 days`,
      onPress: () => sendLinks(documents),
    },
  ]);
}
