import { CodedError } from '#contract/errors';
import type { Markup } from '#contract/markup';
import type { Document } from '@/db/library-tables';
import { confirm } from '@/ui/dialogs';
import { assertFitsOnPhone, SIGNATURE_WARNING } from '../assemble/inspect-file';
import { stemOf } from '../library/file-names';
import { saveFiles } from './save-files';
import { showSaved } from './saved-sheet';

/** Resolves once the copy is in the library. A locked PDF's copy has the same password. */
export async function saveFilledCopy(document: Document, markup: Markup, password?: string): Promise<void> {
  assertFitsOnPhone(document.name, document.sizeBytes);
  const name = `${stemOf(document.name).replace(/ \(filled\)( \(\d+\))?$/, '')} (filled)`;
  const saved = await saveFiles({ title: 'Saving a copy', name, source: 'edit' }, async ({ call, lend }) => {
    const pdf = { file: await lend(document), password };
    const { signed } = await call('inspectInput', pdf);
    if (signed && !(await confirm({ ...SIGNATURE_WARNING, action: 'Save a copy' })))
      throw new CodedError('cancelled', 'Cancelled');
    return call('saveMarkup', { ...pdf, markup });
  });
  showSaved(saved);
}
