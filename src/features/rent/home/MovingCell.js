import { createContext, useContext, useEffect, useState } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const MOVE_DURATION_MS = 280;

/** The `data` of the list that uses MovingCell. FlashList gives a cell only its index. */
export const ListItemsContext = createContext([]);

/** A FlashList cell that slides to its new position when the items are reordered. */
export function MovingCell({ index, style, ...viewProps }) {
  const itemId = useContext(ListItemsContext)[index]?.id;
  const isMotionReduced = useReducedMotion();
  const [paintedItemId, setPaintedItemId] = useState(null);

  // A new or recycled cell is measured and positioned before its first frame, without a slide.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setPaintedItemId(itemId));
    return () => cancelAnimationFrame(frameId);
  }, [itemId]);

  const isAnimated = paintedItemId === itemId && !isMotionReduced;
  const transition = {
    transitionProperty: 'top',
    transitionDuration: isAnimated ? MOVE_DURATION_MS : 0,
    transitionTimingFunction: 'ease-in-out',
  };
  return <Animated.View {...viewProps} style={[style, transition]} />;
}
