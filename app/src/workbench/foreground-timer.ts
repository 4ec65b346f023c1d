import { AppState } from 'react-native';

const TICK_MS = 1000;

export interface ForegroundTimer {
  /** There was progress: count from zero again. */
  restart(): void;
  stop(): void;
}

/**
 * Fires after `milliseconds` in the foreground. It counts ticks rather than reading the clock, so
 * time spent suspended or frozen never counts.
 */
export function startForegroundTimer(milliseconds: number, onTimeout: () => void): ForegroundTimer {
  let waited = 0;
  const ticker = setInterval(() => {
    if (AppState.currentState !== 'background') waited += TICK_MS;
    if (waited < milliseconds) return;
    clearInterval(ticker);
    onTimeout();
  }, TICK_MS);
  return {
    restart: () => {
      waited = 0;
    },
    stop: () => clearInterval(ticker),
  };
}
