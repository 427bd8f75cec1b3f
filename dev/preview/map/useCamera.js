import { useState } from 'react';

import { fitCamera, panCamera, zoomCamera } from './camera.js';

const PRIMARY_BUTTON = 1;
const WHEEL_DELTA_PER_DOUBLING = 300;

/** Fits each new `region`. With `viewProps`, a drag pans and the wheel zooms. */
export function useCamera(region, padding) {
  const [size, setSize] = useState(null);
  const [moved, setMoved] = useState(null);
  const resolveCamera = (state) =>
    state?.region === region ? state.camera : size && fitCamera(region, size, padding);
  const updateCamera = (transform) =>
    setMoved((state) => ({ region, camera: transform(resolveCamera(state)) }));

  const viewProps = {
    onLayout({ nativeEvent: { layout } }) {
      if (layout.width > 0) setSize(layout);
    },
    onPointerMove({ buttons, movementX, movementY }) {
      if (buttons !== PRIMARY_BUTTON) return;
      updateCamera((camera) => panCamera(camera, movementX, movementY));
    },
    onWheel({ deltaY, clientX, clientY, currentTarget }) {
      const { left, top } = currentTarget.getBoundingClientRect();
      const factor = 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING);
      updateCamera((camera) => zoomCamera(camera, factor, { x: clientX - left, y: clientY - top }));
    },
  };

  return { camera: resolveCamera(moved), viewProps };
}
