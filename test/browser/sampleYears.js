import { generateData, SIZES } from '../../dev/sample/generate';
import { goal, steps, TODAY } from '../support/records';

export function sampleYear() {
  const data = generateData({ ...SIZES.year, today: TODAY, seed: 7 });
  const leftOver = goal({
    title: 'Digitise the family photos',
    category: 'Other',
    year: 2026,
    targetDate: '2026-12-31',
    createdAt: '2026-01-02T09:00:00.000Z',
  });
  const albums = steps(
    3,
    (index) => ({ title: `Album ${index + 1}`, done: index < 2 }),
    leftOver.id,
  );
  return { ...data, goals: [...data.goals, leftOver], subGoals: [...data.subGoals, ...albums] };
}

const AWKWARD_ENDINGS = [
  ' and keep at it through the winter, even when it rains sideways 🏃‍♀️🎉',
  ' تعلم اللغة العربية وقراءة كتاب كل شهر',
  ' Donaudampfschifffahrtsgesellschaftskapitänspatentprüfung',
];

/** The same year with long, emoji and right-to-left text. */
export function awkwardYear() {
  const data = sampleYear();
  const lengthen = (record, index) => ({
    ...record,
    title: record.title + AWKWARD_ENDINGS[index % 3],
  });
  const prefix = (entry, index) => ({
    ...entry,
    body: `${AWKWARD_ENDINGS[index % 3].trim()}\n${entry.body}`,
  });
  return {
    ...data,
    goals: data.goals.map(lengthen),
    subGoals: data.subGoals.map(lengthen),
    diary: data.diary.map(prefix),
  };
}
