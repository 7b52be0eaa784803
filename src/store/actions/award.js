/** A new achievement record, dated today unless `date` says otherwise. */
export const award = ({ today, now, newId }, { kind, refId = null, date = today }) => ({
  id: newId(),
  kind,
  refId,
  date,
  createdAt: now,
});
