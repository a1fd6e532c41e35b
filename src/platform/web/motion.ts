import type { Motion } from '../../services/motion';

interface Permission {
  requestPermission?(): Promise<PermissionState>;
}

// WebKit reports the opposite sign to the standard's.
const SIGN = navigator.vendor.startsWith('Apple') ? -1 : 1;

export const motion: Motion = {
  watch(listener) {
    function report(event: DeviceMotionEvent) {
      const { x, y, z } = event.accelerationIncludingGravity ?? {};
      // A computer with no sensor sends one empty event.
      if (x == null || y == null || z == null) return;
      listener({ x: x * SIGN, y: y * SIGN, z: z * SIGN, time: Date.now() });
    }
    // The caller learns of a refusal from the silence.
    (window.DeviceMotionEvent as Permission | undefined)
      ?.requestPermission?.()
      .catch(() => {});
    addEventListener('devicemotion', report);
    return () => removeEventListener('devicemotion', report);
  },
};
