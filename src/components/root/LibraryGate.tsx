import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { fontShelfOf } from '../../services/FontShelf';
import { faceOf } from '../../sign/families';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStorage } from '../../store/slices/storageSlice';
import { openLibrary, saveNow } from '../../store/thunks/storage';
import { DEFAULT_FONT } from '../../types/sign';
import { Busy, Button, EmptyState, Screen, useServices } from '../common';

/** Shows the app once its library is read, so a failure never looks empty. */
export function LibraryGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const { isOpen, failure } = useAppSelector(selectStorage);
  const shelf = fontShelfOf(useServices());

  // Alongside the library. If it fails, the first sign to need it tries again.
  useEffect(() => {
    shelf.load([faceOf(DEFAULT_FONT, true)]).catch(() => undefined);
  }, [shelf]);

  useEffect(() => {
    void dispatch(openLibrary());
    const watch = AppState.addEventListener('change', state => {
      if (state !== 'active') void dispatch(saveNow());
    });
    return () => watch.remove();
  }, [dispatch]);

  if (isOpen) return children;
  return (
    <Screen>
      {failure ? (
        <EmptyState
          isProblem
          icon="alert-circle-outline"
          title="Your signs couldn't be opened"
          message={failure}
        >
          <Button label="Try again" onPress={() => dispatch(openLibrary())} />
        </EmptyState>
      ) : (
        <Busy label="Opening your signs" />
      )}
    </Screen>
  );
}
