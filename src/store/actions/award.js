/** A new achievement record, dated today unless `date` says otherwise. */
export const award = ({ today, now, newId }, { kind, refId = null, date = today }) => ({
  id: newId(),
  kind,
  refId,
  date,
  createdAt: now,
});

/** True if earning these again could not bring their dates back. */
export const isAnyOfAnotherDay = (achievements, { today }) =>
  achievements.some(({ date }) => date !== today);
