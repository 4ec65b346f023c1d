import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useRef } from 'react';
import { joinVisit } from './visit';

/** Draws nothing: it tells `ReaderHost`, which lies over the routes, what to show while this is in front. */
export function ViewerRoute(): ReactNode {
  const { id, page, query } = useLocalSearchParams<{ id: string; page?: string; query?: string }>();
  const hasShownHit = useRef(false);
  useFocusEffect(
    useCallback(() => {
      const isAtHit = !hasShownHit.current && /^[1-9]\d*$/.test(page ?? '');
      hasShownHit.current = true;
      return joinVisit({ id, hit: isAtHit ? { page: Number(page), query } : undefined });
    }, [id, page, query]),
  );
  return null;
}
