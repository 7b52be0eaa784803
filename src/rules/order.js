export const ascending = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

// Ties fall to the id, so no list depends on the order in which records happen to be stored.
export const byCreation = (a, b) => ascending(a.createdAt, b.createdAt) || ascending(a.id, b.id);

export const byPosition = (a, b) => a.position - b.position || byCreation(a, b);

export const byDateNewestFirst = (a, b) => ascending(b.date, a.date) || byCreation(b, a);

const AFTER_EVERY_DAY = '~';
export const byTargetDate = (a, b) =>
  ascending(a.targetDate ?? AFTER_EVERY_DAY, b.targetDate ?? AFTER_EVERY_DAY) || byCreation(a, b);
