import { openApp } from '../support/phone';
import { everyKind, goal, steps } from '../support/records';

const openWithSteps = (count) => openApp({ data: { goals: [goal()], subGoals: steps(count) } });

test.each([
  ['another tab opens', (app) => app.tab('Goals')],
  ['another screen opens', (app) => app.tap(/^Run 5k/)],
  ['something else changes', (app) => app.tap('Check in')],
])('an Undo is withdrawn when %s', async (_, moveOn) => {
  const app = await openWithSteps(3);
  await app.tap('Step 1', 'checkbox');
  await app.wait(6000);
  app.sees('Undo');
  await moveOn(app);
  app.seesNo('Undo');
});

test('the Undo of an earlier step is gone when the last one asks to complete the goal', async () => {
  const app = await openWithSteps(2);
  await app.tap('Step 1', 'checkbox');
  await app.wait(1000);
  await app.tap('Step 2', 'checkbox');
  app.sees('Complete this goal too?');
  app.seesNo('Undo');
});

test.each([
  ['one of its steps is ticked', (app) => app.tap('Book 1', 'checkbox')],
  ['a sheet opens', (app) => app.tap('Options for Book 1')],
])('a split cannot be undone once %s', async (_, moveOn) => {
  const app = await openApp({ data: { goals: [goal({ title: 'Read 4 books' })] } });
  for (const control of [/^Read/, 'Split into steps', 'Add steps']) await app.tap(control);
  app.sees('Undo');
  await moveOn(app);
  app.seesNo('Undo');
});

test('Undo gives an unticked step and a reopened goal their old dates back', async () => {
  const data = everyKind();
  const app = await openApp({ data });
  await app.tap(/^Run 5k/);
  await app.tap('Step 1', 'checkbox');
  await app.tap('Undo');
  app.sees('Done 1 Mar');
  for (const control of ['Back', 'Completed goals', /^Visit/, 'Reopen', 'Undo'])
    await app.tap(control);
  app.sees('Completed 11 July 2027');

  const { goals, subGoals, achievements } = await app.stored();
  expect(goals[1]).toEqual({ ...data.goals[1], updatedAt: expect.any(String) });
  expect(subGoals).toEqual(data.subGoals);
  expect(new Set(achievements)).toEqual(new Set(data.achievements));
});
