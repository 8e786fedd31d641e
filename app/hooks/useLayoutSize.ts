import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from '@veduta/domain/framing';

/** Measures the view that receives the returned `onLayout` handler. The size is 0 × 0 until its first layout. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const handleLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A screen that the navigator hides can report an empty layout.
    if (layout.width > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }, []);
  return [size, handleLayout];
}
