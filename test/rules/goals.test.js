import { progressPercent, targetShortcuts } from '../../src/rules/goals';
import { judgePace } from '../../src/rules/pace';
import { splitSteps, suggestSplit } from '../../src/rules/split';
import { firstDone, goal, steps, TODAY } from '../support/records';

test.each([
  [29, 100, 29],
  [57, 100, 57],
  [199, 200, 99],
  [0, 0, 0],
])('%i of %i is %i%%', (done, total, percent) => {
  expect(progressPercent(goal(), steps(total, firstDone(done)))).toBe(percent);
});

describe('pace', () => {
  const paceOf = (fields, doneCount, setOn = '2027-01-01') =>
    judgePace({
      goal: goal(fields),
      steps: steps(4, firstDone(doneCount)),
      today: TODAY,
      setOn,
      doneOn: () => TODAY,
    });

  test.each([
    ['has no target date', {}, 1],
    ['is overdue', { targetDate: '2027-07-14' }, 1],
    ['is archived', { targetDate: '2027-12-31', status: 'archived' }, 1],
    ['has no open step', { targetDate: '2027-12-31' }, 4],
  ])('is not shown for a goal that %s', (_, fields, doneCount) => {
    expect(paceOf(fields, doneCount)).toBeNull();
  });

  test('expects nothing before the goal’s year, or of a goal set on its target date', () => {
    expect(paceOf({ year: 2028, targetDate: '2028-12-31' }, 0)).toMatchObject({
      verdict: 'onTrack',
      expected: 0,
    });
    expect(paceOf({ targetDate: TODAY }, 1, TODAY)).toMatchObject({
      verdict: 'ahead',
      expected: 0,
    });
  });
});

test.each([
  ['from 1 January for next year’s goal', '2026-12-10', '2027-12-31', ['2027-07-02', '2027-12-31']],
  [
    'from today when the target is before its year',
    '2026-12-10',
    '2026-12-20',
    ['2026-12-15', '2026-12-20'],
  ],
  ['for today when that is the target', TODAY, TODAY, [TODAY, TODAY]],
  ['not at all once the target has passed', TODAY, '2027-07-14', [null, null]],
])('split steps are dated %s', (_, today, targetDate, dates) => {
  const split = splitSteps({ goal: goal({ targetDate }), name: 'Book', count: 2, today });
  expect(split.map((step) => step.targetDate)).toEqual(dates);
});

test.each([
  ['Read 24 books', 'Book', '24'],
  ['Write 12 stories', 'Step', '12'],
  ['Save 1,200 dollars', 'Step', ''],
  ['Run 5k', 'Step', ''],
])('"%s" suggests a split into "%s" × "%s"', (title, name, count) => {
  expect(suggestSplit(title, 'Step')).toEqual({ name, count });
});

test('one-tap target dates never lie in the past', () => {
  expect(targetShortcuts('2027-11-30', 2026).map(({ day }) => day)).toEqual([
    '2027-11-30',
    '2028-02-29',
    '2027-12-31',
  ]);
});
