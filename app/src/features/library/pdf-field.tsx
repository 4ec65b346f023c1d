import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import type { Document } from '@/db/library-tables';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { choosePdfs } from './choose-documents';
import { describeDocument } from './document-menu';
import { DocumentThumbnail } from './document-thumbnail';

interface PdfFieldProps {
  document: Document | null | undefined;
  onChange(document: Document): void;
  disabled?: boolean;
}

/** The PDF that a tool works on, and the way to choose another. */
export function PdfField({ document, onChange, disabled }: PdfFieldProps): ReactNode {
  async function choose(): Promise<void> {
    const [chosen] = await choosePdfs();
    if (chosen) onChange(chosen);
  }

  return (
    <Section title="PDF">
      {document ? (
        <Row
          leading={<DocumentThumbnail document={document} />}
          title={document.name}
          detail={describeDocument(document)}
          trailing={
            !disabled && <IconButton icon={FolderOpen} label="Change" colour="accent" onPress={choose} />
          }
        />
      ) : (
        <Button label="Choose a PDF" kind="secondary" icon={FilePlus} onPress={choose} />
      )}
    </Section>
  );
}
