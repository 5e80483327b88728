import type { PhotoSize } from "../native";

const MAX_SCALE = 5;

/** `x` and `y` are offsets from the centre of the viewport. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Multiplies the scale by `factor`, keeping the point under `focus` in place. */
export function scaleZoom(zoom: Zoom, factor: number, focus: { x: number; y: number }): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * ratio,
    y: focus.y - (focus.y - zoom.y) * ratio,
  };
}

/** Keeps the edges of a photo, which fits `viewport` at scale 1, from moving into view. */
export function constrainZoom(zoom: Zoom, photo: PhotoSize, viewport: PhotoSize): Zoom {
  const scale = zoom.scale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = (photo.width * scale - viewport.width) / 2;
  const maxY = (photo.height * scale - viewport.height) / 2;
  return {
    scale: zoom.scale,
    x: maxX > 0 ? clampValue(zoom.x, -maxX, maxX) : 0,
    y: maxY > 0 ? clampValue(zoom.y, -maxY, maxY) : 0,
  };
}
