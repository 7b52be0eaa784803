/** Lets a busy state reach the screen before long work takes the JavaScript thread. */
export const afterPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
