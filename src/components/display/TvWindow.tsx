import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Services } from '../../services';
import type { TvFeed, TvSlide } from '../../services/tv';
import { ServicesContext } from '../common';
import { Confetti, type ConfettiHandle } from '../effects/Confetti';
import { SceneView } from '../sign';
import { useIsAppActive } from './useIsInFront';

interface Props {
  services: Services;
  feed: TvFeed;
}

const ignore = () => undefined;

/** All that runs in the window on the TV. It has no store, so it writes nothing. */
export function TvWindow({ services, feed }: Props) {
  const { screen } = services;
  const { width, height } = useWindowDimensions();
  const [{ scene, keepAwake }, setSlide] = useState<Partial<TvSlide>>({});
  const confetti = useRef<ConfettiHandle>(null);
  const staysAwake = useIsAppActive() && keepAwake;

  useEffect(
    () =>
      feed(signal =>
        signal === 'confetti' ? confetti.current?.burst() : setSlide(signal),
      ),
    [feed],
  );
  useEffect(() => screen.fill?.('auto', ignore), [screen]);
  useEffect(
    () => (staysAwake ? screen.keepAwake(ignore) : undefined),
    [screen, staysAwake],
  );

  return (
    <ServicesContext value={services}>
      <View style={[styles.window, { backgroundColor: scene?.background }]}>
        {scene && (
          <SceneView
            scene={scene}
            width={Math.min(width, (height * scene.width) / scene.height)}
          />
        )}
        <Confetti ref={confetti} />
      </View>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
