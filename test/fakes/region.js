const RealFormat = Intl.DateTimeFormat;

/**
 * Sets the phone's time zone and locale. As under Hermes after a flight, only a new Intl format
 * learns of it, and `Date` stays in the old zone.
 */
export function setRegion(timeZone, locale = 'en-US') {
  Intl.DateTimeFormat = function DateTimeFormat(asked = locale, options) {
    return new RealFormat(asked, { timeZone, ...options });
  };
}
