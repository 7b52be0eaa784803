// A page cannot tell whether there is a mail app, so the preview takes the path without one.
export const mail = {
  isAvailable: async () => false,
  compose: () => Promise.reject(new Error('A browser has no mail composer')),
};
