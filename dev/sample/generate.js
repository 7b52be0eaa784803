import { addDays, daysBetween, yearOf } from '../../src/rules/days';
import { GOAL_COMPLETED, STEP_COMPLETED } from '../../src/rules/records';
import { findRuns, milestoneKind, MILESTONES } from '../../src/rules/streaks';
import { DEFAULT_SETTINGS } from '../../src/store/settings';
import { NOTES, RESOLUTIONS, SENTENCES } from './content';
import { createRandom } from './random';

export const SIZES = {
  year: { goals: 20, steps: 120, days: 365, entryLength: 600 },
  decade: { goals: 500, steps: 3000, days: 3650, entryLength: 1500 },
  extreme: { goals: 10_000, steps: 50_000, days: 3650, entryLength: 5000 },
  century: { goals: 5000, steps: 30_000, days: 36_500, entryLength: 1500 },
};

const STILL_ACTIVE = 7; // Of each round of RESOLUTIONS. The last one is archived.
const noonOf = (day) => `${day}T12:00:00.000Z`;

/** `count` days up to yesterday, oldest first, with a gap now and then. */
function pastDays(count, { today, random }) {
  const days = [addDays(today, -1)];
  while (days.length < count)
    days.push(addDays(days.at(-1), random.chance(0.04) ? -2 - random.below(4) : -1));
  return days.reverse();
}

function addResolution(index, stepsLeft, { data, today, firstDay, random, newId, reward }) {
  const place = index % RESOLUTIONS.length;
  const round = Math.floor(index / RESOLUTIONS.length);
  const [title, category, description, stepTitles] = RESOLUTIONS[place];
  const status =
    place < STILL_ACTIVE ? 'active' : place === RESOLUTIONS.length - 1 ? 'archived' : 'completed';

  const age =
    status === 'active' ? 100 + random.below(90) : 60 + random.below(daysBetween(firstDay, today));
  const setOn = addDays(today, -age);
  const lastWorked = addDays(
    setOn,
    status === 'active' ? age - 1 - random.below(20) : 30 + random.below(Math.min(age - 30, 200)),
  );
  const goal = {
    id: newId(),
    title: round ? `${title} (${round + 1})` : title,
    description,
    category,
    year: yearOf(setOn),
    targetDate: stepTitles.length ? addDays(lastWorked, 40 + random.below(130)) : null,
    status,
    completedAt: status === 'completed' ? noonOf(lastWorked) : null,
    createdAt: noonOf(setOn),
    updatedAt: noonOf(lastWorked),
  };
  data.goals.push(goal);

  const doneCount = Math.floor(
    stepTitles.length * (status === 'completed' ? 1 : 0.3 + random.fraction() * 0.45),
  );
  stepTitles.slice(0, stepsLeft).forEach((stepTitle, position) => {
    const done = position < doneCount;
    const doneOn =
      done &&
      addDays(setOn, Math.floor(((position + 1) * daysBetween(setOn, lastWorked)) / doneCount));
    const id = newId();
    data.subGoals.push({
      id,
      goalId: goal.id,
      title: stepTitle,
      targetDate: null,
      done,
      doneAt: done ? noonOf(doneOn) : null,
      position,
      createdAt: goal.createdAt,
    });
    if (done) reward(STEP_COMPLETED, id, doneOn);
  });
  if (status === 'completed') reward(GOAL_COMPLETED, goal.id, lastWorked);
}

function addDay(date, entryLength, { data, random, newId }) {
  const at = noonOf(date);
  data.checkIns.push({
    id: newId(),
    date,
    note: random.chance(0.15) ? random.pick(NOTES) : null,
    createdAt: at,
  });
  let body = '';
  while (body.length < entryLength)
    body += random.pick(SENTENCES) + (random.chance(0.3) ? '\n\n' : ' ');
  data.diary.push({
    id: newId(),
    date,
    mood: random.pick([null, 2, 3, 3, 4, 4, 5]),
    body: `${body.slice(0, entryLength - 1)}.`,
    linkedGoalIds: random.chance(0.2) ? [random.pick(data.goals).id] : [],
    createdAt: at,
    updatedAt: at,
  });
}

/** Lifelike records up to the day before `today`, the same for the same `seed`. */
export function generateData({ goals, steps, days, entryLength, today, seed }) {
  const random = createRandom(seed);
  const data = {
    goals: [],
    subGoals: [],
    checkIns: [],
    diary: [],
    achievements: [],
    settings: DEFAULT_SETTINGS,
  };
  let made = 0;
  const newId = () => `sample${String(made++).padStart(12, '0')}`;
  const reward = (kind, refId, date) =>
    data.achievements.push({ id: newId(), kind, refId, date, createdAt: noonOf(date) });

  const checkedIn = pastDays(days, { today, random });
  const world = { data, today, firstDay: checkedIn[0], random, newId, reward };
  for (let index = 0; index < goals; index += 1)
    addResolution(index, steps - data.subGoals.length, world);
  checkedIn.forEach((day) => addDay(day, entryLength, world));
  for (const run of findRuns(checkedIn)) {
    MILESTONES.filter((length) => length <= run.length).forEach((length) =>
      reward(milestoneKind(length), null, addDays(run.start, length - 1)),
    );
  }
  return data;
}
