import {
  ActionBar,
  Button,
  EmptyState,
  Form,
  Header,
  PreviewLayout,
  Screen,
  useGoBack,
  useServices,
} from '../../components/common';
import { TvSteps } from '../../components/display/TvSteps';
import { Confetti } from '../../components/effects/Confetti';
import { useSignEffect } from '../../components/effects/useSignEffect';
import { SignPreview } from '../../components/sign';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTvShow, type TvShow } from '../../store/slices/tvSlice';
import { stopTv } from '../../store/thunks/tv';
import type { Sign } from '../../types/sign';

function Remote({ show, sign }: { show: TvShow; sign: Sign }) {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { tv } = useServices();
  const { effect, confetti, fire } = useSignEffect(sign);

  function celebrate() {
    void fire();
    tv.throwConfetti?.();
  }

  function stop() {
    dispatch(stopTv());
    goBack();
  }

  const preview = (
    <>
      <SignPreview sign={sign} />
      <Confetti ref={confetti} />
    </>
  );
  return (
    <PreviewLayout preview={preview} share={0.4}>
      <Form>
        {show.signs.length > 1 && (
          <TvSteps index={show.index} count={show.signs.length} />
        )}
        {effect && (
          <Button
            label={effect.label}
            icon="sparkles"
            variant="tinted"
            onPress={celebrate}
          />
        )}
        {tv.fill && (
          <Button
            label="Full screen on the TV"
            icon="expand-outline"
            variant="secondary"
            onPress={tv.fill}
          />
        )}
      </Form>
      <ActionBar>
        <Button
          label="Stop"
          icon="stop"
          variant="secondary"
          grows
          onPress={stop}
        />
      </ActionBar>
    </PreviewLayout>
  );
}

export function TvRemoteScreen() {
  const goBack = useGoBack();
  const show = useAppSelector(selectTvShow);
  const sign = show?.signs[show.index];
  return (
    <Screen>
      <Header title="TV remote" subtitle={show?.title} onBack={goBack} />
      {sign ? (
        <Remote show={show} sign={sign} />
      ) : (
        <EmptyState
          icon="tv-outline"
          title="No TV to control"
          message="Open a sign or a deck, and choose Send to TV under Export."
        />
      )}
    </Screen>
  );
}
