import { useEffect } from 'react';
import { environment } from '@/platform/environment';
import { attempt } from '@/ui/toast';

/** While mounted, Android's back button and Escape run `dismiss` in place of leaving the document. */
export function useDismiss(dismiss: () => unknown): void {
  useEffect(() => environment.onDismissRequest(() => attempt(dismiss)), [dismiss]);
}
