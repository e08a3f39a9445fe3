/** An open case file in a 100 × 100 box: the back cover with its tab, and the front cover leaning forward. */
export const LOGO_PATHS: readonly string[] = [
  'M70 27a5 5 0 0 1 5 5v25l-4.6-11.5A8 8 0 0 0 63 40.5H31V38a5 5 0 0 1 5-5h15l4-4.3a5 5 0 0 1 3.7-1.7z',
  'M24.5 44H63a4.5 4.5 0 0 1 4.2 2.8L75 66.5V68a5 5 0 0 1-5 5H33a5 5 0 0 1-4.7-3.2l-7.5-20.4A4 4 0 0 1 24.5 44z',
];
