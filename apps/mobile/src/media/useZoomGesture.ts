import { useRef, useState } from "react";
import { Animated } from "react-native";
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";

import type { PhotoSize } from "../native";
import { constrainZoom, INITIAL_ZOOM, scaleZoom, type Zoom } from "./zoom";

const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, pan and double tap for a photo that is centred in `viewport`. */
export function useZoomGesture(photo: PhotoSize, viewport: PhotoSize) {
  const zoom = useRef(INITIAL_ZOOM);
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());

  function scaleAroundPoint(factor: number, x: number, y: number): Zoom {
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    return scaleZoom(zoom.current, factor, focus);
  }

  function setZoom(target: Zoom) {
    zoom.current = constrainZoom(target, photo, viewport);
    scale.setValue(zoom.current.scale);
    offset.setValue(zoom.current);
  }

  function animateZoom(target: Zoom) {
    zoom.current = constrainZoom(target, photo, viewport);
    const config = { duration: 200, useNativeDriver: true };
    Animated.timing(scale, { ...config, toValue: zoom.current.scale }).start();
    Animated.timing(offset, { ...config, toValue: zoom.current }).start();
  }

  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) =>
      setZoom(scaleAroundPoint(scaleChange, focalX, focalY)),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setZoom({ ...zoom.current, x: zoom.current.x + changeX, y: zoom.current.y + changeY }),
  });
  const doubleTap = useTapGesture({
    maxDistance: 24,
    numberOfTaps: 2,
    onActivate: ({ x, y }) =>
      animateZoom(zoom.current.scale > 1 ? INITIAL_ZOOM : scaleAroundPoint(DOUBLE_TAP_SCALE, x, y)),
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    transform: [...offset.getTranslateTransform(), { scale }],
  };
}
