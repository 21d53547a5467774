import { usePhone, usePreferences } from '../../contexts/PhoneContext.js';

const ZOOM_STEPS = 3;

/** Which camera is used and how far it is zoomed in. The phone remembers both. */
export function useLens() {
  const { preferences } = usePhone();
  const isFront = usePreferences(({ frontCamera }) => frontCamera);
  const zoomStep = usePreferences((saved) => saved.zoomStep);
  return {
    isFront,
    zoomStep,
    isClosest: zoomStep === ZOOM_STEPS - 1,
    flip: () => preferences.setState({ frontCamera: !isFront, zoomStep: 0 }),
    stepZoom: () => preferences.setState({ zoomStep: (zoomStep + 1) % ZOOM_STEPS }),
  };
}
