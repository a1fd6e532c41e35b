import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  fileClosed,
  selectArrival,
  type FileRoute,
} from '../../store/slices/incomingSlice';

/** The file that was opened for this screen. It is let go with the screen. */
export function useArrival(route: FileRoute) {
  const dispatch = useAppDispatch();
  useEffect(() => () => void dispatch(fileClosed(route)), [dispatch, route]);
  return useAppSelector(state => selectArrival(state, route));
}
