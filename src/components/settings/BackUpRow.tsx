import { useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { problemShown } from '../../store/thunks/notices';
import { backUpLibrary } from '../../store/thunks/shareSignFile';
import { Row } from '../common';

export function BackUpRow() {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function backUp() {
    setIsBusy(true);
    try {
      await dispatch(backUpLibrary());
    } catch (error) {
      dispatch(problemShown(error, "The back-up couldn't be made."));
    }
    setIsBusy(false);
  }

  return (
    <Row
      label="Back up signs and logos"
      detail={
        isBusy
          ? 'Packing…'
          : "One file to keep. Your device's own back-up leaves them out."
      }
      icon="archive-outline"
      disabled={isBusy}
      onPress={backUp}
    />
  );
}
