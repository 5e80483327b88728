import { constrainZoom, INITIAL_ZOOM, scaleZoom } from "./zoom";

const CENTRE = { x: 0, y: 0 };
const PHOTO = { height: 1200, width: 1600 };
const VIEWPORT = { height: 800, width: 400 };

test("keeps the focal point in place while zooming in", () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.5, 1],
  [20, 5],
])("limits a factor of %d to the scale %d", (factor, expected) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, CENTRE).scale).toBe(expected);
});

test("stops panning at the edge of the photo", () => {
  expect(constrainZoom({ scale: 2, x: 900, y: 0 }, PHOTO, VIEWPORT).x).toBe(200);
});

test("centres the photo along an axis on which it fits", () => {
  expect(constrainZoom({ scale: 2, x: 0, y: 90 }, PHOTO, VIEWPORT).y).toBe(0);
});
