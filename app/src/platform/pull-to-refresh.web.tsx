import { type TouchEvent, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PullToRefreshComponent } from './pull-to-refresh.types';

const TRIGGER_PIXELS = 56;
/** The list follows the finger at half its pace, as a phone's does. */
const RESISTANCE = 0.5;

/** react-native-web's own RefreshControl does nothing. It wraps the list, as Android's does. */
export const PullToRefresh: PullToRefreshComponent = ({ refreshing, onRefresh, tintColor, children }) => {
  const startY = useRef<number | null>(null);
  const [pulled, setPulled] = useState(0);

  const start = ({ currentTarget, touches }: TouchEvent): void => {
    startY.current = currentTarget.lastElementChild?.scrollTop === 0 ? (touches[0]?.clientY ?? null) : null;
  };
  const distanceOf = ({ changedTouches }: TouchEvent): number =>
    startY.current === null
      ? 0
      : Math.max(0, ((changedTouches[0]?.clientY ?? 0) - startY.current) * RESISTANCE);
  const move = (event: TouchEvent): void => setPulled(distanceOf(event));
  const end = (event: TouchEvent): void => {
    if (distanceOf(event) >= TRIGGER_PIXELS) onRefresh?.();
    setPulled(0);
  };

  const height = refreshing ? TRIGGER_PIXELS : Math.min(pulled, 1.5 * TRIGGER_PIXELS);
  return (
    <div
      onTouchStartCapture={start}
      onTouchMoveCapture={move}
      onTouchEndCapture={end}
      onTouchCancelCapture={end}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
    >
      <div
        style={{
          display: 'grid',
          placeItems: 'center',
          height,
          overflow: 'hidden',
          opacity: height / TRIGGER_PIXELS,
        }}
      >
        {height > 0 && <ActivityIndicator aria-label="Looking for PDFs" color={tintColor} />}
      </div>
      {children}
    </div>
  );
};
