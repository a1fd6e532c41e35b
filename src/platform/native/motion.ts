import { Platform } from 'react-native';
import { accelerometer, setUpdateIntervalForType } from 'react-native-sensors';
import type { Motion } from '../../services/motion';
import { GRAVITY } from '../../types/motion';

const INTERVAL_MS = 10;
// iOS counts in g, and with the opposite sign.
const UNIT = Platform.OS === 'ios' ? -GRAVITY : 1;

export const motion: Motion = {
  watch(listener) {
    let isWanted = true;
    setUpdateIntervalForType('accelerometer', INTERVAL_MS);
    const subscription = accelerometer.subscribe({
      next({ x, y, z, timestamp }) {
        // Unsubscribing before the sensor has started would leave it running.
        if (!isWanted) return subscription.unsubscribe();
        listener({ x: x * UNIT, y: y * UNIT, z: z * UNIT, time: timestamp });
      },
      // The one error is a missing sensor, which the caller learns from silence.
      error() {},
    });
    return () => {
      isWanted = false;
    };
  },
};
