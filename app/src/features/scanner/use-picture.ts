import { useEffect, useEffectEvent, useState } from 'react';
import type { ScanPage } from '@/db/scan-tables';
import { files } from '@/platform/files';
import { reportError } from '@/platform/report-error';
import { showError } from '@/ui/toast';
import { drawPage, type Picture } from './page-pictures';
import type { PageEdit } from './scan-session';

/** A live preview of an edit; null draws nothing. The last picture stays until the next is ready. */
export function usePicture(page: ScanPage, edit: PageEdit | null): { picture?: Picture; isCurrent: boolean } {
  const [drawn, setDrawn] = useState<{ picture: Picture; edit: PageEdit }>();
  const draw = useEffectEvent((wanted: PageEdit, signal: AbortSignal) => drawPage(page, wanted, signal));

  useEffect(() => {
    if (!edit) return;
    const cancellation = new AbortController();
    draw(edit, cancellation.signal).then((picture) => setDrawn({ picture, edit }), showError);
    return () => cancellation.abort();
  }, [edit]);

  useEffect(() => drawn && (() => void files.remove(drawn.picture.uri).catch(reportError)), [drawn]);

  return { picture: drawn?.picture, isCurrent: drawn?.edit === edit };
}
