import { RangedDocument } from './ranged-document';

const CONTENT = 'BT /F 9 Tf 2 2 Td [(Warm) -250 (up)] TJ ET 0.5 g 0 0 9 1 re f';
const OBJECTS = [
  '<</Type/Catalog/Pages 2 0 R>>',
  '<</Type/Pages/Kids[3 0 R]/Count 1>>',
  '<</Type/Page/Parent 2 0 R/MediaBox[0 0 50 20]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>',
  `<</Length ${CONTENT.length}>>\nstream\n${CONTENT}\nendstream`,
  '<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>',
];

function tinyPdf(): Uint8Array {
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${OBJECTS.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of OBJECTS.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer<</Size ${OBJECTS.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF`;
  return new TextEncoder().encode(body + table + trailer);
}

/** Paints a tiny page, so that the next document finds a worker with its code compiled. */
export async function warmUp(readAsset: (name: string) => Promise<Uint8Array>): Promise<void> {
  const bytes = tinyPdf();
  const document = new RangedDocument({
    size: bytes.length,
    read: async (position, length) => bytes.slice(position, position + length),
    readAsset,
  });
  try {
    (await document.use((service) => service.paint(0, 1, { scale: 1 }))).close();
  } finally {
    document.close();
  }
}
