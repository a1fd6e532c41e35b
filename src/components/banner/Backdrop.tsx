import { colord } from 'colord';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  NO_PULSE,
  pulseAt,
  pulsePeriodOf,
  type Pulse,
} from '../../play/banner/beat';
import {
  backgroundOf,
  barAt,
  flashes,
  glowAt,
  washAt,
} from '../../play/banner/lights';
import type { BannerPreset } from '../../types/banner';
import type { Size } from '../../types/scene';
import { useServices } from '../common';
import { LAYER } from './layer';

const BARS = 14;
const GLOW_SHARE = 0.22;
const COVER = [LAYER, StyleSheet.absoluteFill];

interface Props {
  banner: BannerPreset;
  frame: Size;
  clock: SharedValue<number>;
}

/** The lights behind the text. */
export function Backdrop({ banner, frame, clock }: Props) {
  const pulse = useSharedValue(NO_PULSE);
  const tempo = { periodMs: pulsePeriodOf(banner), beatAt: banner.beatAt };
  useAnimatedReaction(
    () => clock.get(),
    time => pulse.set(pulseAt(time, pulse.get(), tempo)),
  );
  const light = { pulse, frame, colour: banner.colours[2] };
  const background = backgroundOf(banner);
  return (
    <>
      {flashes(banner) && <Wash pulse={pulse} banner={banner} />}
      {background === 'edgeGlow' && <EdgeGlow {...light} />}
      {background === 'equalizer' && (
        <View style={[StyleSheet.absoluteFill, styles.bars]}>
          {Array.from({ length: BARS }, (_, bar) => (
            <Bar key={bar} bar={bar} {...light} />
          ))}
        </View>
      )}
    </>
  );
}

function Wash(props: { pulse: SharedValue<Pulse>; banner: BannerPreset }) {
  const { pulse, banner } = props;
  const wash = useAnimatedStyle(() => washAt(pulse.get(), banner));
  return <Animated.View testID="wash" style={[COVER, wash]} />;
}

interface LightProps {
  pulse: SharedValue<Pulse>;
  frame: Size;
  colour: string;
}

const faded = (colour: string, alpha: number) =>
  colord(colour).alpha(alpha).toRgbString();

function EdgeGlow({ pulse, frame, colour }: LightProps) {
  const Gradient = useServices().gradient;
  const glow = useAnimatedStyle(() => ({ opacity: glowAt(pulse.get()) }));
  const { width, height } = frame;
  const depth = GLOW_SHARE * Math.min(width, height);
  const edges = [
    { bottom: 0, width, height: depth },
    { left: 0, width: depth, height },
    { top: 0, width, height: depth },
    { right: 0, width: depth, height },
  ];
  return (
    <Animated.View style={[COVER, glow]}>
      {edges.map((edge, turns) => (
        <View key={turns} style={[styles.edge, edge]}>
          <Gradient
            angle={90 * turns}
            colours={[colour, faded(colour, 0.3), faded(colour, 0)]}
          />
        </View>
      ))}
    </Animated.View>
  );
}

function Bar({ pulse, frame, colour, bar }: LightProps & { bar: number }) {
  const Gradient = useServices().gradient;
  const { height } = frame;
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - barAt(pulse.get(), bar)) * height }],
  }));
  return (
    <View style={styles.bar}>
      <Animated.View style={[COVER, rise]}>
        <Gradient
          angle={180}
          colours={[faded(colour, 0.75), faded(colour, 0)]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute' },
  bars: { flexDirection: 'row', gap: 4, paddingHorizontal: 4 },
  bar: { flex: 1 },
});
