import { useState } from 'react';

/** Shares of the camera's range. What they magnify differs by phone, so no factor is shown. */
const ZOOM_STEPS = [0, 0.2, 0.35];

export function useLens() {
  const [torch, setTorch] = useState(false);
  const [zoomLevel, setZoomLevel] = useState(0);
  return {
    torch,
    isClosest: zoomLevel === ZOOM_STEPS.length - 1,
    zoom: ZOOM_STEPS[zoomLevel],
    toggleTorch: () => setTorch(!torch),
    stepZoom: () => setZoomLevel((zoomLevel + 1) % ZOOM_STEPS.length),
  };
}
