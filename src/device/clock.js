const FIELDS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};

function read(format, date) {
  const [month, day, year, hour, minute] = format
    .format(date)
    .match(/\d+/g)
    .map((digits) => digits.padStart(2, '0'));
  // Some engines call the first hour of the day 24.
  return { day: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

// Hermes keeps its first UTC offset until the app restarts, so after a flight `Date` gives the old
// zone's day. A new Intl format asks the system. 'en-US' fixes the calendar and the digits.
const newFormat = () => new Intl.DateTimeFormat('en-US', FIELDS);
let latestFormat;

export const clock = {
  /** This instant, in UTC. */
  now: () => new Date().toISOString(),

  /** The local `{ day, time }` now. */
  wallTime() {
    latestFormat = newFormat();
    return read(latestFormat, new Date());
  },

  /** The local day of an instant, in the zone that `wallTime` last saw. */
  dayOf(instant) {
    latestFormat ??= newFormat();
    return read(latestFormat, new Date(instant)).day;
  },
};
