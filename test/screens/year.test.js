import { openApp } from '../support/phone';
import { checkInsFrom, everyKind, firstDone, goal, steps } from '../support/records';

test('Your year counts, summarises each month and leads to goals', async () => {
  const data = everyKind();
  data.checkIns.push(...checkInsFrom('2025-12-30', 3));
  const app = await openApp({ data });
  await app.tap('Your year');
  expect(app.names(/^\d+ (check-in|step|goal)/)).toEqual([
    '7 check-ins',
    '1 step done',
    '1 goal completed',
  ]);
  expect(app.names(/: \d+ check-ins?, /)).toHaveLength(12);
  app.seesNamed('July: 7 check-ins, 1 completion');
  app.seesNamed('7 days, 5 Jul – 11 Jul');
  expect(app.names(/ (July|March)$/)).toEqual([
    '7-day streak, 11 July',
    'Visit a café 🎉, Goal completed · 11 July',
    'Step 1, Run 5k · 1 March',
  ]);
  await app.tap(/^Step 1/);
  app.sees('1 of 3');
  for (const control of ['Options for Step 1', 'Edit']) await app.tap(control);
  await app.fill('Sub-goal title', 'Renamed');
  for (const control of ['Save', 'Back']) await app.tap(control);
  app.seesNamed('Renamed, Run 5k · 1 March');
  await app.tap('Year: 2027');
  await app.tap('2025');
  app.seesNamed('2 check-ins');
  app.seesNamed('3 days, 30 Dec – 1 Jan 2026');
});

describe('the turn of the year', () => {
  const stepDates = ['2027-03-01', '2027-11-01', '2028-02-01'];
  const data = {
    goals: [
      goal({ targetDate: '2027-12-31' }),
      goal({ title: 'Undated' }),
      goal({ title: 'Still ahead', targetDate: '2028-03-01' }),
    ],
    subGoals: steps(3, (index) => ({ ...firstDone(1)(index), targetDate: stepDates[index] })),
    checkIns: checkInsFrom('2027-12-29', 3),
  };

  test('nothing vanishes, and each unfinished goal is carried over or archived', async () => {
    const app = await openApp({ data, at: '2027-12-31T22:00Z' });
    app.seesNo('Review');
    await app.returnAt('2028-01-01T09:00Z');
    app.seesNamed('Current streak: 3 days');
    expect(app.names(/\d%/)).toHaveLength(3);

    await app.tap('Review');
    expect(app.names(/\d%/)).toEqual(['Run 5k, Health, Overdue, 33%', 'Undated, Health, 0%']);
    await app.tap('Carry over');
    expect((await app.stored()).goals[0]).toMatchObject({ year: 2028, targetDate: null });
    await app.tap('End of 2028');
    await app.tap('Save');
    await app.tap('Archive');
    app.sees('Nothing left to review');
    expect(await app.stored()).toMatchObject({
      goals: [{ year: 2028, targetDate: '2028-12-31' }, { status: 'archived' }, { year: 2027 }],
      subGoals: [
        { done: true, targetDate: '2027-03-01' },
        { targetDate: null },
        { targetDate: '2028-02-01' },
      ],
    });
  });

  test('after January only Your year offers the review', async () => {
    const app = await openApp({ data, at: '2028-02-01T09:00Z' });
    app.seesNo('Review');
    await app.tap('Your year');
    app.sees('Review');
  });
});
