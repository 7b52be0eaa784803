import { firstLine, foldText, textLength } from '../../src/rules/text';

test('length counts code points after trimming', () => {
  expect(textLength('  a😀字 \n')).toBe(3);
});

test.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'CAFÉ'],
  ['İstanbul', 'istanbul'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['ΟΔΟΣ', 'οδόσ'],
  ['don’t', "don't"],
])('search takes "%s" and "%s" as the same', (text, query) => {
  expect(foldText(text)).toBe(foldText(query));
});

test('the first line skips blank ones, and never splits an emoji', () => {
  expect(firstLine('\n \r\n  Hello\r\nworld')).toBe('Hello');
  expect(firstLine('😀'.repeat(500))).toBe('😀'.repeat(161));
});
