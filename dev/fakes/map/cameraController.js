import { clamp } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand';
import { CAMERA_ANIMATION_MS, MAX_ZOOM, MIN_ZOOM } from '../../../src/shared/map/mapStyle.js';
import {
  anchorCamera,
  calculatePaddedCenter,
  calculateScale,
  fitCamera,
  projectToScreen,
  projectToWorld,
} from '../../../src/shared/map/projection.js';

// A fling travels as far as its release velocity would in this time.
const FLING_SECONDS = 0.15;
// A browser ends a mouse drag with a click, which arrives within this time.
const DRAG_CLICK_MS = 100;

function unprojectToWorld(screenPoint, camera) {
  const scale = calculateScale(camera.zoom);
  return { x: camera.x + screenPoint.x / scale, y: camera.y + screenPoint.y / scale };
}

function offsetCamera(camera, offsetX, offsetY) {
  return { ...unprojectToWorld({ x: -offsetX, y: -offsetY }, camera), zoom: camera.zoom };
}

function zoomCamera(camera, screenPoint, zoomChange) {
  const zoom = clamp(camera.zoom + zoomChange, Math.min(MIN_ZOOM, camera.zoom), MAX_ZOOM);
  return anchorCamera(unprojectToWorld(screenPoint, camera), screenPoint, zoom);
}

/** Interpolates the view's world size linearly with its corner, so every point moves straight. */
function interpolateCamera(from, to, fraction) {
  const zoomChange = to.zoom - from.zoom;
  const weight =
    Math.abs(zoomChange) < 0.001
      ? fraction
      : (1 - 2 ** (-zoomChange * fraction)) / (1 - 2 ** -zoomChange);
  return {
    x: from.x + (to.x - from.x) * weight,
    y: from.y + (to.y - from.y) * weight,
    zoom: from.zoom + zoomChange * fraction,
  };
}

/** Holds the camera and the view's size in `store`, and moves the camera. */
export function createCameraController({ bounds, size, padding, isAnimated }) {
  const store = createStore(() => ({ size, camera: fitCamera(bounds, size, padding) }));
  const getCamera = () => store.getState().camera;
  const getSize = () => store.getState().size;
  let frameId = null;
  let dragEndedAt = -Infinity;
  // The last programmatic move, repeated when the size changes before the user takes over.
  let calculateTarget = () => fitCamera(bounds, getSize(), padding);

  function stopAnimation() {
    cancelAnimationFrame(frameId);
  }

  function setCamera(camera) {
    stopAnimation();
    store.setState({ camera });
  }

  function animateCamera(to) {
    if (!isAnimated) return setCamera(to);
    const from = getCamera();
    const startedAt = performance.now();
    function drawFrame() {
      const fraction = Math.min(1, (performance.now() - startedAt) / CAMERA_ANIMATION_MS);
      store.setState({ camera: interpolateCamera(from, to, 1 - (1 - fraction) ** 3) });
      if (fraction < 1) frameId = requestAnimationFrame(drawFrame);
    }
    stopAnimation();
    frameId = requestAnimationFrame(drawFrame);
  }

  function moveToTarget(calculateNextTarget) {
    calculateTarget = calculateNextTarget;
    const target = calculateTarget();
    stopAnimation();
    if (!isEqual(target, getCamera())) animateCamera(target);
  }

  function moveByUser(applyCamera, camera) {
    calculateTarget = getCamera;
    applyCamera(camera);
  }

  return {
    store,
    stopAnimation,
    hasJustDragged: () => performance.now() - dragEndedAt < DRAG_CLICK_MS,
    isVisible(position) {
      const { x, y } = projectToScreen(position, getCamera());
      return x >= 0 && x <= getSize().width && y >= 0 && y <= getSize().height;
    },
    resize(nextSize) {
      store.setState({ size: nextSize });
      setCamera(calculateTarget());
    },
    fitBounds(nextBounds, nextPadding) {
      moveToTarget(() => fitCamera(nextBounds, getSize(), nextPadding));
    },
    moveTo(position, zoom, nextPadding) {
      const nextZoom = zoom ?? calculateTarget().zoom;
      moveToTarget(() =>
        anchorCamera(
          projectToWorld(position),
          calculatePaddedCenter(getSize(), nextPadding),
          nextZoom,
        ),
      );
    },
    panBy(offsetX, offsetY) {
      moveByUser(setCamera, offsetCamera(getCamera(), offsetX, offsetY));
    },
    fling(velocityX, velocityY) {
      dragEndedAt = performance.now();
      const to = offsetCamera(getCamera(), velocityX * FLING_SECONDS, velocityY * FLING_SECONDS);
      moveByUser(animateCamera, to);
    },
    zoomBy(screenPoint, zoomChange) {
      moveByUser(setCamera, zoomCamera(getCamera(), screenPoint, zoomChange));
    },
    zoomIn(screenPoint) {
      moveByUser(animateCamera, zoomCamera(getCamera(), screenPoint, 1));
    },
  };
}
