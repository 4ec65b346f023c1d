import { CodedError, errorCodeOf } from '#contract/errors';
import type { Document } from '@/db/library-tables';
import { askForText } from '@/ui/dialogs';
import { withWorkbench } from '@/workbench/workbench';

interface OpenedPdf {
  password?: string;
  pageCount?: number;
}

const PASSWORD_PROMPTS = {
  phone: { message: 'The password is not stored. The new file will not be locked.', action: 'Unlock' },
  server: {
    message: 'The password stays on this phone. An unlocked copy of the PDF will be sent to the server.',
    action: 'Unlock and upload',
  },
};

function open(document: Document, password?: string): Promise<OpenedPdf> {
  return withWorkbench({ urgency: 'quick' }, async ({ lend, call }) => {
    const { pageCount } = await call('readPageTexts', {
      file: await lend(document),
      password,
      firstPage: 1,
      count: 0,
    });
    return { password, pageCount };
  });
}

/** Asks for the password if the PDF has one, and rejects as cancelled if the user gives up. */
export async function openLockedPdf(document: Document, place: 'phone' | 'server'): Promise<OpenedPdf> {
  try {
    return await open(document);
  } catch (error) {
    // The engine repairs some files that the previewer cannot read, and explains the rest itself.
    if (errorCodeOf(error) !== 'password-required') return {};
  }
  let opened: OpenedPdf | undefined;
  await askForText({
    title: `${document.name} is locked`,
    label: 'Password',
    ...PASSWORD_PROMPTS[place],
    input: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
    async submit(password) {
      opened = await open(document, password);
    },
  });
  if (!opened) throw new CodedError('cancelled', 'Cancelled');
  return opened;
}
