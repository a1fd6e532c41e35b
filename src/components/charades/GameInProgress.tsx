import { teamInTurn } from '../../play/charades/game';
import type { Game } from '../../types/charades';
import { Button, Card, Row } from '../common';

interface Props {
  game: Game;
  onContinue(): void;
}

export function GameInProgress({ game, onContinue }: Props) {
  return (
    <Card highlighted>
      <Row label="Game in progress" detail={`${teamInTurn(game).name}'s turn`}>
        <Button label="Continue" variant="tinted" onPress={onContinue} />
      </Row>
    </Card>
  );
}
