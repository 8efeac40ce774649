/** A snowflake and the two ripples of its wake, as strokes in a box of 100 by 100. */
export const LOGO = {
  strokeWidth: 4.5,
  flake: [0, 60, 120, 180, 240, 300].map((degrees) => ({
    d: 'M50 39V15M43.5 20.5 50 27l6.5-6.5',
    transform: `rotate(${degrees} 50 39)`,
  })),
  wake: [
    { d: 'M20 75q7.5-6 15 0t15 0 15 0 15 0', opacity: 0.85 },
    { d: 'M35 86q7.5 6 15 0t15 0', opacity: 0.5 },
  ],
};
