import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;

/** Connects pan, pinch, double tap and the mouse wheel over `viewRef` to the camera. */
export function useMapGestures({ controller, viewRef, isEnabled, onUserMove }) {
  useEffect(() => {
    const view = viewRef.current;
    // Only the browser preview has wheel events, and only there is the view an HTML element.
    if (!isEnabled || !view?.style) return undefined;
    function handleWheel(event) {
      event.preventDefault();
      const { left, top } = view.getBoundingClientRect();
      const point = { x: event.clientX - left, y: event.clientY - top };
      controller.zoomBy(point, -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
      onUserMove?.();
    }
    view.addEventListener('wheel', handleWheel, { passive: false });
    return () => view.removeEventListener('wheel', handleWheel);
  }, [controller, viewRef, isEnabled, onUserMove]);

  return useMemo(() => {
    const configure = (gesture) => gesture.enabled(isEnabled).runOnJS(true);
    return Gesture.Simultaneous(
      configure(Gesture.Pan())
        .withTestId('map-pan')
        .minDistance(4)
        .averageTouches(true)
        .onStart(() => onUserMove?.())
        .onChange(({ changeX, changeY }) => controller.panBy(changeX, changeY))
        .onEnd(({ velocityX, velocityY }) => controller.fling(velocityX, velocityY)),
      configure(Gesture.Pinch())
        .onStart(() => onUserMove?.())
        .onChange(({ focalX, focalY, scaleChange }) =>
          controller.zoomBy({ x: focalX, y: focalY }, Math.log2(scaleChange)),
        ),
      configure(Gesture.Tap())
        .numberOfTaps(2)
        .maxDistance(12)
        .onStart(() => onUserMove?.())
        .onEnd(({ x, y }) => controller.zoomIn({ x, y })),
    );
  }, [controller, isEnabled, onUserMove]);
}
