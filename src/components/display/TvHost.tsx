import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTvShow } from '../../store/slices/tvSlice';
import { drawOnTv, followTv } from '../../store/thunks/tv';
import { useServices } from '../common';
import { TvBar } from './TvBar';
import { useIsAppActive } from './useIsInFront';
import { useKeepAwake } from './useKeepAwake';

/** Feeds the TV from the root, so that it keeps its sign on every screen. */
export function TvHost({ hidesBar }: { hidesBar: boolean }) {
  const dispatch = useAppDispatch();
  const { tv } = useServices();
  const show = useAppSelector(selectTvShow);
  // A device that sleeps takes its second display with it.
  useKeepAwake(useIsAppActive() && show !== null);

  useEffect(
    () => tv.onChange(size => dispatch(followTv(size))),
    [dispatch, tv],
  );
  useEffect(() => {
    if (show) void dispatch(drawOnTv(show));
  }, [dispatch, show]);

  return show && !hidesBar && <TvBar title={show.title} />;
}
