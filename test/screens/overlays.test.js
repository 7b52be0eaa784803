import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openApp } from '../support/phone';

test('the back button closes the top overlay, and asks before it drops typed text', async () => {
  const app = await openApp();
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await app.doubleTap('Check in');
  const [, backInSheet] = listening.mock.lastCall;
  app.seesNo('No resolutions yet');

  await app.fill('Note', 'Unsaved');
  await act(async () => expect(backInSheet()).toBe(true));
  app.sees('Discard changes?');
  await act(async () => listening.mock.lastCall[1]());
  expect(app.field('Note')).toHaveDisplayValue('Unsaved');

  await app.fill('Note', '');
  await act(async () => backInSheet());
  app.sees('No resolutions yet');
  expect(app.screenReader.focus.mock.lastCall[0].props.accessibilityLabel).toMatch(/^Checked in/);
});
