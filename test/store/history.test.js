import { generateData, SIZES } from '../../dev/sample/generate';
import { byDateNewestFirst } from '../../src/rules/order';
import { selectYearAchievements } from '../../src/store/derived/history';
import { TODAY } from '../support/records';

test('each page of a year’s achievements is what a full sort would give', () => {
  const state = generateData({ ...SIZES.decade, entryLength: 10, today: TODAY, seed: 2 });
  const sorted = state.achievements
    .filter(({ date }) => date.startsWith('2027'))
    .sort(byDateNewestFirst);
  const achievements = selectYearAchievements(state, 2027);
  expect(achievements).toHaveLength(sorted.length);
  for (const end of [50, 300, 5000])
    expect(achievements.slice(0, end)).toEqual(sorted.slice(0, end));
});
