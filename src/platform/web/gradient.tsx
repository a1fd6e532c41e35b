import type { Gradient } from '../../services/gradient';

export const gradient: Gradient = ({ colours, angle }) => (
  <div
    style={{
      position: 'absolute',
      inset: 0,
      background: `linear-gradient(${angle}deg, ${colours.join()})`,
    }}
  />
);
