import { calculateResizedSize } from "./photos";

test.each([
  ["limits a landscape photo by its width", [4000, 3000], { width: 1600, height: 1200 }],
  ["limits a portrait photo by its height", [1080, 2400], { width: 720, height: 1600 }],
  ["does not enlarge a small photo", [640, 480], { width: 640, height: 480 }],
] as const)("%s", (_name, [width, height], expected) => {
  expect(calculateResizedSize({ width, height })).toEqual(expected);
});
