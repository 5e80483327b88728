const HANDLE = "M44,42v-2a10,10 0 0 1 20,0v2h-4v-2a6,6 0 0 0 -12,0v2z";
const BAG =
  "M41,42h26a4.5,4.5 0 0 1 4.5,4.1l1.8,19.4a5,5 0 0 1 -5,5.5h-16.8l-7.7,6.6a1.1,1.1 0 0 1 -1.8,-0.8v-5.8h-2.3a5,5 0 0 1 -5,-5.5l1.8,-19.4a4.5,4.5 0 0 1 4.5,-4.1z";
const SMILE =
  "M44.9,56.4a2,2 0 0 1 3.4,-2.1a6.7,6.7 0 0 0 11.4,0a2,2 0 0 1 3.4,2.1a10.7,10.7 0 0 1 -18.2,0z";

/** A shopping bag that is also a speech bubble, on the 108 × 108 grid of an adaptive icon. */
export const LOGO_PATH = HANDLE + BAG + SMILE;
