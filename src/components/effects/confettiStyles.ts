import type { ViewStyle } from 'react-native';
import { css, type CSSStyle } from 'react-native-reanimated';
import { BURST_MS, confettiPiece, type Piece } from '../../play/confetti';
import type { Size } from '../../types/scene';

const PIECES = 44;
// Closer together early on, where the path bends most.
const MOMENTS = [
  0, 0.03, 0.07, 0.12, 0.18, 0.26, 0.36, 0.48, 0.61, 0.75, 0.88, 1,
];

function styleAt(piece: Piece, progress: number) {
  const { x, y, degrees, face, opacity } = piece.poseAt(progress);
  const transform = [
    { translateX: x },
    { translateY: y },
    { rotate: `${degrees}deg` },
    { scaleY: face },
  ];
  return { opacity, transform };
}

const flying = (piece: Piece) =>
  Object.fromEntries(MOMENTS.map(moment => [moment, styleAt(piece, moment)]));

function fadingInPlace(piece: Piece) {
  const shown = styleAt(piece, 0.5);
  const hidden = { ...shown, opacity: 0 };
  return { 0: hidden, 0.2: shown, 0.6: shown, 1: hidden };
}

/** One style a piece. Keyframes run off the JavaScript thread, in browsers too. */
export const confettiStyles = (
  size: Size,
  isCalm: boolean,
): CSSStyle<ViewStyle>[] =>
  Array.from({ length: PIECES }, (_, index) => {
    const piece = confettiPiece(index, size);
    return {
      position: 'absolute',
      width: piece.width,
      height: piece.height,
      backgroundColor: piece.colour,
      opacity: 0,
      animationName: css.keyframes((isCalm ? fadingInPlace : flying)(piece)),
      animationDuration: BURST_MS,
      animationTimingFunction: 'linear',
    };
  });
