import { useContext } from 'react';

import { CameraContext, projectPosition } from './camera.js';

export function Polyline({ shape, color, width, zIndex }) {
  const camera = useContext(CameraContext);
  const points = shape.map(([lat, lon]) => projectPosition(camera, { lat, lon }));
  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      style={{ position: 'absolute', pointerEvents: 'none', zIndex }}>
      <polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
