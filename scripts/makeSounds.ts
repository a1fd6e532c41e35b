// Synthesises the effect sounds: npx tsx scripts/makeSounds.ts
import { writeFileSync } from 'node:fs';

const RATE = 32000;
const TURN = 2 * Math.PI;

/** The level at a time in seconds. It is asked once a sample, in order. */
type Voice = (time: number) => number;

// Seeded, so that every run writes the same files.
let seed = 1;
const random = () => (seed = (seed * 48271) % 0x7fffffff) / 0x7fffffff;
const between = (low: number, high: number) => low + (high - low) * random();
const decay = (time: number, life: number) => Math.exp(-time / life);
const ramp = (time: number, span: number) => Math.min(1, time / span);
const silence = (seconds: number) => new Float64Array(seconds * RATE);

function add(track: Float64Array, start: number, span: number, voice: Voice) {
  const first = Math.round(start * RATE);
  const end = Math.min(track.length, first + span * RATE);
  for (let at = first; at < end; at++) track[at] += voice((at - first) / RATE);
}

/** Noise through a resonator. */
function hiss(pitch: number, bandwidth: number) {
  const radius = Math.exp((-Math.PI * bandwidth) / RATE);
  const feedback = 2 * radius * Math.cos((TURN * pitch) / RATE);
  let [last, older] = [0, 0];
  return () => {
    const next = between(-1, 1) + feedback * last - radius ** 2 * older;
    const level = (next - older) * Math.sqrt(1 - radius);
    [last, older] = [next, last];
    return level;
  };
}

/** Adds a hall's many late, faint echoes. */
function inHall(dry: Float64Array, amount: number) {
  const track = dry.slice();
  for (let echo = 0; echo < 300; echo++) {
    const delay = between(0.012, 0.5);
    const level = amount * between(-1, 1) * decay(delay, 0.13);
    const gap = Math.round(delay * RATE);
    for (let at = gap; at < dry.length; at++)
      track[at] += level * dry[at - gap];
  }
  return track;
}

/** A few people near and many far, each with their own hands and pace. */
function applause() {
  const track = silence(3.5);
  for (let person = 0; person < 28; person++) {
    const pitch = between(750, 2600);
    const gap = between(0.19, 0.3);
    const nearness = 1 / (1 + person / 4);
    const stop = between(2.2, 3.2);
    let time = person === 0 ? 0 : between(0, 0.35);
    for (; time < stop; time += gap * between(0.9, 1.1)) {
      const palms = hiss(pitch * between(0.92, 1.08), pitch / 2.5);
      const force = nearness * between(0.7, 1) * ramp(3.4 - time, 1.4);
      add(track, time, 0.06, t => force * palms() * decay(t, 0.007));
    }
  }
  return inHall(track, 0.16);
}

/** A snare roll that swells, then a bass drum under a cymbal. */
function drumRoll() {
  const track = silence(3.5);
  const crashAt = 2;
  function snare(start: number, force: number) {
    const wires = hiss(4200, 5000);
    add(track, start, 0.3, t => {
      const skin = Math.sin(TURN * 190 * t) + 0.5 * Math.sin(TURN * 335 * t);
      return force * (0.55 * skin * decay(t, 0.02) + wires() * decay(t, 0.035));
    });
  }
  for (let stroke = 0; stroke < 40; stroke++) {
    const hand = stroke % 2 ? 0.8 : 1;
    const swell = 0.3 + 0.5 * (stroke / 40) ** 2;
    snare(stroke * 0.048 + between(0, 0.005), hand * swell);
  }
  snare(crashAt, 0.8);
  add(track, crashAt, 0.8, t => {
    const cycles = 58 * t + 3 * (1 - decay(t, 0.03));
    return 0.7 * Math.sin(TURN * cycles) * decay(t, 0.13);
  });
  for (let mode = 0; mode < 90; mode++) {
    const metal = hiss(between(2200, 12000), between(8, 120));
    const life = between(0.25, 0.55);
    add(track, crashAt, 1.5, t => 0.085 * metal() * decay(t, life));
  }
  return inHall(track, 0.07);
}

/** Reeds a third apart that scoop up to pitch and sag as the air runs out. */
function airHorn() {
  const track = silence(1.75);
  const blast = 1.3;
  for (const pitch of [415, 418.5, 523]) {
    let phase = 0;
    add(track, 0, blast, t => {
      const bend = 1 - 0.2 * decay(t, 0.035) - 0.14 * decay(blast - t, 0.06);
      phase += (TURN * pitch * bend * between(0.97, 1.03)) / RATE;
      let level = 0;
      for (let harmonic = 1; harmonic <= 20; harmonic++) {
        const bell = 1 + 3 * decay(Math.abs(harmonic * pitch - 1900), 1100);
        level += (bell * Math.sin(harmonic * (phase + harmonic))) / harmonic;
      }
      return level * ramp(t, 0.015) * ramp(blast - t, 0.09);
    });
  }
  return inHall(track, 0.06);
}

/** Mono 16-bit PCM, with its peaks rounded off so that it carries. */
function wav(track: Float64Array, drive: number) {
  const peak = track.reduce((most, level) => Math.max(most, Math.abs(level)));
  const file = Buffer.alloc(44 + 2 * track.length);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(2 * RATE, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(2 * track.length, 40);
  track.forEach((level, at) => {
    const fade = ramp(track.length - at, RATE / 4);
    const rounded = Math.tanh((drive * level) / peak);
    file.writeInt16LE(Math.round(30000 * fade * rounded), 44 + 2 * at);
  });
  return file;
}

writeFileSync('src/assets/sounds/applause.wav', wav(applause(), 2.5));
writeFileSync('src/assets/sounds/drum-roll.wav', wav(drumRoll(), 2.2));
writeFileSync('src/assets/sounds/air-horn.wav', wav(airHorn(), 1.2));
