import type { ReactNode } from 'react';
import type { Document } from '@/db/library-tables';
import { formatDate, formatSize } from '@/ui/format';
import { Row, type RowProps } from '@/ui/row';
import type { SheetHeading } from '@/ui/sheet';
import { DocumentThumbnail } from './document-thumbnail';

export const describeDocument = ({ sizeBytes, modifiedAt }: Document): string =>
  `${formatSize(sizeBytes)} · ${formatDate(modifiedAt)}`;

/** A document's picture, name, size and date. */
export function headingFor(document: Document): SheetHeading {
  return {
    leading: <DocumentThumbnail document={document} />,
    title: document.name,
    detail: describeDocument(document),
  };
}

/** A document shown by itself, outside the library's lists. */
export function DocumentLine({ document, ...row }: { document: Document } & Partial<RowProps>): ReactNode {
  return <Row {...headingFor(document)} {...row} />;
}
