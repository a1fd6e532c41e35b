import { useEffect } from 'react';
import { Missing, useGoBack } from '../../components/common';
import { Stage } from '../../components/display/Stage';
import { Confetti } from '../../components/effects/Confetti';
import { useSignEffect } from '../../components/effects/useSignEffect';
import { SignView } from '../../components/sign';
import { resolveOrientation } from '../../sign/frames';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSign } from '../../store/slices/signsSlice';
import { markShown } from '../../store/thunks/signs';
import type { ScreenProps } from '../../types/routes';
import type { Sign } from '../../types/sign';

function SignOnStage({ sign }: { sign: Sign }) {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { effect, confetti, fire } = useSignEffect(sign);

  useEffect(() => dispatch(markShown(sign.id)), [dispatch, sign.id]);

  function fireOnSpace(key: string) {
    if (key === ' ') void fire();
  }

  return (
    <Stage
      orientation={resolveOrientation(sign)}
      onExit={goBack}
      onTap={effect && fire}
      onKey={effect && fireOnSpace}
    >
      {({ insets }) => (
        <>
          <SignView sign={sign} insets={insets} />
          {effect && <Confetti ref={confetti} />}
        </>
      )}
    </Stage>
  );
}

export function DisplayScreen({ route }: ScreenProps<'Display'>) {
  const sign = useAppSelector(state => selectSign(state, route.params.signId));
  // Going back unasked would show the crowd a gallery of other guests' names.
  return sign ? <SignOnStage sign={sign} /> : <Missing what="sign" />;
}
