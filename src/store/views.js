// Selectors over a whole list that cost only what changed. Each remembers the list it last saw,
// finds the stretch that differs, and patches its result, so untouched results keep their identity.

const NONE = Object.freeze([]);
const LARGEST_PATCH = 400;

function difference(before, after) {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head += 1;
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (beforeEnd > head && afterEnd > head && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd -= 1;
    afterEnd -= 1;
  }
  return { removed: before.slice(head, beforeEnd), added: after.slice(head, afterEnd) };
}

function createView(list, build, patch) {
  let seen = NONE;
  let view = build(seen);
  return (state) => {
    const records = state[list];
    if (records !== seen) {
      const { removed, added } = difference(seen, records);
      const isSmall = removed.length + added.length <= LARGEST_PATCH;
      view = isSmall ? patch(view, removed, added) : build(records);
      seen = records;
    }
    return view;
  };
}

/** `(state, key) => records` of the list for which `keyOf` gives that key, in no set order. */
export function createLookup(list, keyOf) {
  function build(records) {
    const groups = new Map();
    records.forEach((record) => {
      const key = keyOf(record);
      const group = groups.get(key);
      if (group) group.push(record);
      else groups.set(key, [record]);
    });
    return groups;
  }

  function patch(groups, removed, added) {
    for (const record of removed) {
      const rest = groups.get(keyOf(record)).filter((other) => other !== record);
      if (rest.length > 0) groups.set(keyOf(record), rest);
      else groups.delete(keyOf(record));
    }
    for (const record of added) {
      groups.set(keyOf(record), (groups.get(keyOf(record)) ?? NONE).concat(record));
    }
    return groups;
  }

  const selectGroups = createView(list, build, patch);
  const lookup = (state, key) => selectGroups(state).get(key) ?? NONE;
  lookup.keys = (state) => [...selectGroups(state).keys()];
  return lookup;
}

function placeIn(sorted, record, compare) {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >> 1;
    if (compare(sorted[middle], record) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `(state) => records` of the list that `belongs` accepts, sorted. `compare` must allow no ties. */
export function createSortedView(list, compare, belongs = () => true) {
  return createView(
    list,
    (records) => records.filter(belongs).sort(compare),
    (sorted, removed, added) => {
      const next = sorted.slice();
      removed.filter(belongs).forEach((record) => next.splice(placeIn(next, record, compare), 1));
      added
        .filter(belongs)
        .forEach((record) => next.splice(placeIn(next, record, compare), 0, record));
      return next;
    },
  );
}
