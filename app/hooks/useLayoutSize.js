import { useState } from 'react';

/** Returns `[{ width, height }, onLayout]`. Both sizes are 0 until the view has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = ({ nativeEvent: { layout } }) => {
    // A screen that the navigator has hidden measures 0, and keeps its last size instead.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, onLayout];
}
