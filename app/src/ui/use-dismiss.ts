import { useEffect, useEffectEvent } from 'react';
import { environment } from '@/platform/environment';
import { attempt } from './toast';

/**
 * While mounted, Android's back button and Escape run `dismiss`. The last to subscribe is asked
 * first, so it subscribes only once: doing so again would put it ahead of a sheet that is over it.
 */
export function useDismiss(dismiss: () => unknown): void {
  const onRequest = useEffectEvent(() => attempt(dismiss));
  useEffect(() => environment.onDismissRequest(() => onRequest()), []);
}
