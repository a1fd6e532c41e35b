import { useState } from 'react';
import { finish } from '../../play/charades/game';
import { useAppDispatch } from '../../store/hooks';
import { makeMove } from '../../store/thunks/charades';
import { Button, ConfirmSheet } from '../common';

export function FinishButton() {
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        label="Finish game"
        variant="secondary"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Finish this game?"
          message="The scores as they stand decide the winner."
          confirmLabel="Finish"
          onConfirm={() => dispatch(makeMove(finish))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
