import { isDay } from './days';
import { hasPassed } from './goals';
import { FEWEST_STEPS, isStepCount, MOST_STEPS } from './split';
import { isBlank, textLength } from './text';

// Each check returns `{ field: problem }`. A problem is `{ code, ...facts }`, and is `unfinished`
// when more typing would mend it. A value equal to the `stored` one is always accepted, so an
// overdue goal, a restored long title or an entry dated ahead can still be edited.

const LIMITS = { title: 80, description: 500, note: 500, body: 5000 };

const unfinished = (code, facts) => ({ code, unfinished: true, ...facts });

function textProblem(text, { limit, whenBlank, stored }) {
  if (text === stored) return undefined;
  if (whenBlank && isBlank(text)) return unfinished(whenBlank);
  const over = textLength(text) - limit;
  return over > 0 ? { code: 'tooLong', limit, over } : undefined;
}

// A picker's year wheel goes further than the backup format does.
const rangeProblem = (day) => (day === null || isDay(day) ? undefined : { code: 'yearOutOfRange' });

const titleAndDateProblems = ({ title, targetDate }, { today, stored }, whenBlank) => ({
  title: textProblem(title, { limit: LIMITS.title, whenBlank, stored: stored?.title }),
  targetDate:
    targetDate !== stored?.targetDate && hasPassed(targetDate, today)
      ? { code: 'dateHasPassed' }
      : rangeProblem(targetDate),
});

export const hasProblems = (problems) => Object.values(problems).some(Boolean);

export const checkGoal = (fields, context) => ({
  ...titleAndDateProblems(fields, context, 'noGoalTitle'),
  description: textProblem(fields.description, {
    limit: LIMITS.description,
    stored: context.stored?.description,
  }),
});

export const checkStep = (fields, context) => titleAndDateProblems(fields, context, 'noStepTitle');

export const checkSplit = ({ name, count }) => ({
  name: textProblem(name, {
    limit: LIMITS.title - ` ${isStepCount(count) ? Number(count) : MOST_STEPS}`.length,
    whenBlank: 'noStepName',
  }),
  count: isStepCount(count)
    ? undefined
    : unfinished('badStepCount', { fewest: FEWEST_STEPS, most: MOST_STEPS }),
});

export const checkNote = ({ note }, { stored }) => ({
  note: textProblem(note, { limit: LIMITS.note, stored: stored.note }),
});

/** `keptDates` may lie ahead; `isDateTaken` says that another entry has the chosen date. */
export function checkEntry({ date, body }, { today, keptDates, isDateTaken, stored }) {
  const isAhead = date > today && !keptDates.includes(date);
  const dateCode = isAhead ? 'futureEntry' : isDateTaken && 'dateTaken';
  return {
    date: dateCode ? { code: dateCode } : rangeProblem(date),
    body: textProblem(body, { limit: LIMITS.body, whenBlank: 'noBody', stored: stored?.body }),
  };
}
