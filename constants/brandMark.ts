/** A hard hat that rises like the sun, in a square of side `size`. */
export const brandMark = {
  size: 100,
  filledPath:
    'M22 70A28 28 0 0 1 40 43.8V56a2 2 0 0 0 4 0V43a3 3 0 0 1 3-3h6a3 3 0 0 1 3 3V56a2 2 0 0 0 4 0V43.8A28 28 0 0 1 78 70Z',
  strokedPath:
    'M15 76.5H85M50 30V21M72.5 37.5L77.5 30.5M27.5 37.5L22.5 30.5M85.5 55L92 52.2M14.5 55L8 52.2',
  strokeWidth: 6.5,
} as const;
