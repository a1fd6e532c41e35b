import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { OutsideFile } from '../../services/filePicker';

type ImageTaker = (file: OutsideFile) => unknown;

const takers = new Set<ImageTaker>();

export const focusedImageTaker = (): ImageTaker | undefined => [...takers][0];

/** While its screen is in front, `take` gets the images that arrive. */
export function useDroppedImages(take: ImageTaker) {
  useFocusEffect(
    useCallback(() => {
      takers.add(take);
      return () => void takers.delete(take);
    }, [take]),
  );
}
