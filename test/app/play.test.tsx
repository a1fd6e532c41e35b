import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { App } from '../../App';
import { standInServices } from '../standIns';

jest.useFakeTimers();

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

function moveAppTo(state) {
  const watches = AppState.addEventListener.mock.calls;
  act(() => watches.forEach(([, watcher]) => watcher(state)));
  return wait(0);
}

async function press(name, times = 1) {
  for (let count = 0; count < times; count++) {
    fireEvent.press(screen.getByLabelText(name));
  }
  await wait(0);
}

async function openTab(name) {
  const services = standInServices();
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  fireEvent.press(await screen.findByRole('tab', { name }));
  return { ...services, device: services.screen, onRender };
}

describe('Charades', () => {
  test('rounds last 30 to 300 s in steps of 15, for 1 to 6 teams', async () => {
    await openTab('Charades');
    await press('Round length: less');
    expect(screen.getByText('45 s')).toBeTruthy();
    await press('Round length: less', 2);
    expect(screen.getByText('30 s')).toBeTruthy();
    await press('Round length: more', 19);
    expect(screen.getByText('300 s')).toBeTruthy();

    await press('Teams: more', 5);
    expect(screen.getAllByPlaceholderText(/^Team/)).toHaveLength(6);
    await press('Teams: less', 6);
    expect(screen.getAllByPlaceholderText(/^Team/)).toHaveLength(1);
  });

  test('the background pauses the timer, and only play stays awake', async () => {
    const { device } = await openTab('Charades');
    expect(device.awakeHolds).toBe(0);
    await press('Start');
    await wait(10_000);
    expect(device.awakeHolds).toBe(1);

    await moveAppTo('background');
    await wait(120_000);
    await moveAppTo('active');
    expect(screen.getByRole('timer')).toHaveTextContent('0:50');
    expect(device.awakeHolds).toBe(0);

    await press('Resume');
    await wait(49_000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:01');
    await wait(1000);
    expect(screen.getByText('Round summary')).toBeTruthy();
    expect(device.awakeHolds).toBe(0);
  });

  test('a game in progress is replaced only after a question', async () => {
    await openTab('Charades');
    await press('Start');
    await press('Correct');
    await press('Back');
    await press('Start');
    expect(screen.getByText('Start a new game?')).toBeTruthy();
    await press('Cancel');
    await press('Continue');
    expect(screen.getByText('1 point')).toBeTruthy();
    expect(screen.getByText('Paused')).toBeTruthy();
  });
});

describe('Banner', () => {
  const type = text =>
    fireEvent.changeText(screen.getByLabelText('Text'), text);

  test('speed runs from 1 to 10', async () => {
    await openTab('Banner');
    await press('Speed: less', 4);
    expect(screen.getByText('1')).toBeTruthy();
    await press('Speed: more', 10);
    expect(screen.getByText('10')).toBeTruthy();
  });

  test('playback holds the screen and the sensor only while in front', async () => {
    const { device, motion } = await openTab('Banner');
    const held = () => [device.awakeHolds, motion.listeners.size];
    type('Taxi');
    await press('Tilt');
    await press('Start');
    expect(held()).toEqual([1, 1]);
    await moveAppTo('background');
    expect(held()).toEqual([0, 0]);
    await moveAppTo('active');
    expect(held()).toEqual([1, 1]);
    act(() => device.pressKey('Escape'));
    expect(device.awakeHolds).toBe(0);
  });

  test('a sensor that is allowed late still takes over', async () => {
    const { motion } = await openTab('Banner');
    type('Taxi');
    await press('Hologram (beta)');
    await press('Start');
    await wait(1000);
    expect(screen.getByText('Motion sensor unavailable')).toBeTruthy();
    for (const x of [20, -20, 20]) {
      act(() => motion.emit({ x, y: 9.8, z: 0, time: Date.now() }));
      await wait(300);
    }
    expect(screen.queryByText('Motion sensor unavailable')).toBeNull();
    expect(screen.getByTestId('hologram')).toBeTruthy();
  });

  test.each(['Edge glow', 'Equalizer'])(
    '500 characters move over %s in a few tiles, with no render for a frame',
    async background => {
      const { onRender, gradient } = await openTab('Banner');
      type('Welcome Al'.repeat(50));
      await press(background);
      await press('Speed: less', 3);
      await press('Start');
      await wait(600);
      expect(gradient.mock.lastCall[0].colours[1]).toMatch('16, 185, 129');
      const tiles = screen.getAllByTestId('tile');
      expect(tiles.length).toBeLessThanOrEqual(5);

      const place = () => getAnimatedStyle(tiles[1]).transform[0].translateX;
      const before = place();
      onRender.mockClear();
      await wait(1000);
      expect(place()).toBeLessThan(before - 50);
      expect(onRender).not.toHaveBeenCalled();
    },
  );
});
