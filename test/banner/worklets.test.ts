import { pulseAt } from '../../src/play/banner/beat';
import { columnAt } from '../../src/play/banner/hologram';
import { barAt, glowAt, washAt } from '../../src/play/banner/lights';
import { emsMoved } from '../../src/play/banner/scroll';

/** A phone's UI thread gets a copy of a worklet and of what it captured. */
function expectPortable(value) {
  expect(value).toBeDefined();
  if (typeof value !== 'function') return;
  expect(value.__workletHash).toBeDefined();
  Object.values(value.__closure).forEach(expectPortable);
}

test('the rules that run each frame call only other worklets', () => {
  [pulseAt, columnAt, barAt, glowAt, washAt, emsMoved].forEach(expectPortable);
});
