import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../types/scene';

/** The view's size, kept while a covered screen measures as nothing. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setSize(last =>
      last?.width === width && last.height === height
        ? last
        : { width, height },
    );
  }, []);
  return [size, onLayout] as const;
}
