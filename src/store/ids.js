const base36 = (number, digits) => Math.floor(number).toString(36).padStart(digits, '0');
let made = 0;

/** A unique id. Ids made in the same millisecond sort in the order they were made. */
export function makeId(instant) {
  made = (made + 1) % 36 ** 3;
  return base36(Date.parse(instant), 9) + base36(made, 3) + base36(Math.random() * 36 ** 6, 6);
}
