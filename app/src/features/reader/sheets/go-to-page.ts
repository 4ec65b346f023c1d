import { askForText } from '@/ui/dialogs';
import { jumpTo } from '../reader-actions';
import { useReader } from '../reader-state';

export async function askForPage(): Promise<void> {
  const { pageCount, place } = useReader.getState();
  const isPage = (text: string): boolean =>
    /^\s*\d+\s*$/.test(text) && Number(text) >= 1 && Number(text) <= pageCount;
  await askForText({
    title: 'Go to page',
    label: `Page, from 1 to ${pageCount}`,
    action: 'Go',
    initial: String(place.page),
    input: { inputMode: 'numeric', enterKeyHint: 'go' },
    problem: (text) => (isPage(text) ? null : `Enter a number from 1 to ${pageCount}`),
    submit: (text) => jumpTo({ page: Number(text), offset: 0 }),
  });
}
