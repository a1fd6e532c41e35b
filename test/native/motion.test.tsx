import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { gradient as Gradient } from '../../src/platform/native/gradient';

/** The adapter over the real library, with only its native module faked. */
function withSensor(isAvailable) {
  const native = (NativeModules.RNSensorsAccelerometer = {
    isAvailable,
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    addListener() {},
    removeListeners() {},
  });
  const reactNative = jest.requireActual('react-native');
  let motion;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => reactNative);
    ({ motion } = jest.requireActual('../../src/platform/native/motion'));
  });
  return { motion, native };
}

const UPRIGHT = Platform.OS === 'ios' ? -1 : 9.81;
const sense = () =>
  DeviceEventEmitter.emit('RNSensorsAccelerometer', {
    x: 0,
    y: UPRIGHT,
    z: 0,
    timestamp: 1234,
  });
const settled = () => new Promise(resolve => setTimeout(resolve));

test('an upright phone reads 9.81 upwards on either system', async () => {
  const { motion, native } = withSensor(async () => true);
  const listener = jest.fn();
  motion.watch(listener);
  expect(native.setUpdateInterval).toHaveBeenCalledWith(10);
  expect(native.startUpdates).not.toHaveBeenCalled();
  await settled();
  sense();
  expect(listener.mock.lastCall[0]).toMatchObject({ y: 9.81, time: 1234 });
});

test('a stop before the sensor has started still turns it off', async () => {
  const { motion, native } = withSensor(async () => true);
  const listener = jest.fn();
  motion.watch(listener)();
  await settled();
  sense();
  expect(native.stopUpdates).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});

test('a missing sensor is silent', async () => {
  const { motion, native } = withSensor(() => Promise.reject(new Error()));
  motion.watch(jest.fn());
  await settled();
  await settled();
  expect(native.startUpdates).not.toHaveBeenCalled();
});

test('the gradient is drawn by its angle, with no children', () => {
  render(<Gradient angle={90} colours={['#fff', '#000']} />);
  const { props } = screen.UNSAFE_getByType(LinearGradient);
  expect(props).toMatchObject({ useAngle: true, angle: 90 });
  expect(props.colors).toEqual(['#fff', '#000']);
  expect(props.children).toBeUndefined();
});
