export const clipboard = { copy: (text) => navigator.clipboard.writeText(text).then(() => true) };

export const screenReader = {
  announce: (message) => document.ariaNotify?.(message),
  focus(element) {
    if (element.tabIndex < 0) element.tabIndex = -1; // Set outright, it lets any element take focus.
    element.focus({ preventScroll: true });
  },
};

/** Escape stands in for Android's back button. The newest listener gets it. */
const backListeners = [];
addEventListener('keydown', ({ key }) => key === 'Escape' && backListeners.at(-1)?.(), {
  capture: true,
});

export const backButton = {
  capture(listener) {
    backListeners.push(listener);
    return () => backListeners.splice(backListeners.indexOf(listener), 1);
  },
};

export const describeDevice = () => ({ system: navigator.userAgent, model: 'Browser' });
