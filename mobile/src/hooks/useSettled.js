import { useEffect, useState } from 'react';

const SETTLE_MS = 450;

/**
 * False for a moment after `layout` changes from `first`. A button that has just slid under the
 * thumb must not take the second half of a double tap, or a tap aimed at what was there before.
 */
export function useSettled(layout, first = layout) {
  const [settled, setSettled] = useState(first);
  useEffect(() => {
    if (settled === layout) return undefined;
    const timer = setTimeout(() => setSettled(layout), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [settled, layout]);
  return settled === layout;
}
