import { RoundPlay } from '../../components/charades/RoundPlay';
import { RoundSummary } from '../../components/charades/RoundSummary';
import { Scoreboard } from '../../components/charades/Scoreboard';
import { Missing, Screen } from '../../components/common';
import { useAppSelector } from '../../store/hooks';
import { selectGame } from '../../store/slices/gamesSlice';

export function CharadesGameScreen() {
  const game = useAppSelector(selectGame);
  if (!game) return <Missing what="game" />;
  const RoundView = game.state === 'roundEnd' ? RoundSummary : RoundPlay;
  return (
    <Screen>
      {game.round ? (
        <RoundView game={game} round={game.round} />
      ) : (
        <Scoreboard game={game} />
      )}
    </Screen>
  );
}
