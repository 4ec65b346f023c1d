import { View } from 'react-native';
import type { DocumentDetails } from '#contract/viewer';
import type { Document } from '@/db/library-tables';
import { formatDate, formatSize } from '@/ui/format';
import { Row } from '@/ui/row';
import { openSheet } from '@/ui/sheet';
import { useReader } from '../reader-state';
import { callViewer } from '../viewer-link';
import { ViewerAnswer } from './viewer-answer';

const MILLIMETRES_A_POINT = 25.4 / 72;
/** By their short and long sides, in millimetres. */
const PAPERS: Record<string, string> = {
  '148×210': 'A5',
  '210×297': 'A4',
  '297×420': 'A3',
  '216×279': 'Letter',
  '216×356': 'Legal',
};

function describePage({ width, height }: DocumentDetails['pageSize']): string {
  const sides = [width, height].map((points) => Math.round(points * MILLIMETRES_A_POINT));
  const paper = PAPERS[`${Math.min(...sides)}×${Math.max(...sides)}`];
  return `${paper ? `${paper}, ` : ''}${sides.join(' × ')} mm`;
}

function linesOf(document: Document, details: DocumentDetails): [string, string | undefined][] {
  const { pageCount, password } = useReader.getState();
  return Object.entries({
    Title: details.title,
    Author: details.author,
    Subject: details.subject,
    Pages: String(pageCount),
    'Page size': describePage(details.pageSize),
    'File size': formatSize(document.sizeBytes),
    Created: details.createdAt ? formatDate(details.createdAt) : undefined,
    Modified: formatDate(document.modifiedAt),
    'Made with': details.creator ?? details.producer,
    'PDF version': details.version,
    Protection: password
      ? 'Needs a password'
      : details.encrypted
        ? 'Encrypted; opens without a password'
        : 'None',
  });
}

export async function showDetails(document: Document): Promise<void> {
  await openSheet({ title: 'Details', detail: document.name }, () => (
    <ViewerAnswer ask={() => callViewer('details', undefined)}>
      {(details) => (
        <View>
          {linesOf(document, details).map(
            ([label, value]) => value && <Row key={label} title={label} detail={value} />,
          )}
        </View>
      )}
    </ViewerAnswer>
  ));
}
