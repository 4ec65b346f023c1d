import { askForNumber } from '@/ui/dialogs';
import { jumpTo } from '../reader-actions';
import { useReader } from '../reader-state';

export function askForPage(): Promise<boolean> {
  const { pageCount, place } = useReader.getState();
  return askForNumber({
    title: 'Go to page',
    noun: 'Page',
    most: pageCount,
    action: 'Go',
    initial: place.page,
    submit: (page) => jumpTo({ page, offset: 0 }),
  });
}
