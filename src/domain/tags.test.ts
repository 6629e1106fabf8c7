import { addTags, getTagSuggestions } from './tags';

it.each([
  ['work, linen', ['work', 'linen']],
  ['#work #linen', ['work', 'linen']],
  ['#work,#linen', ['work', 'linen']],
  ['  date   night ,, ', ['date night']],
  ['<b>C#</b>', ['<b>C#</b>']],
  ['', []],
])('splits "%s"', (text, tags) => {
  expect(addTags([], text, [])).toEqual({ tags });
});

it('skips a tag that the item has in another case', () => {
  expect(addTags(['work'], 'Work, gym, GYM', [])).toEqual({ tags: ['work', 'gym'] });
});

it("uses the closet's spelling of a tag", () => {
  expect(addTags([], 'ete', ['Été'])).toEqual({ tags: ['Été'] });
});

it('refuses a tag over 30 characters', () => {
  expect(addTags([], 'a'.repeat(31), []).error).toMatch(/30 characters/);
});

it('refuses a thirteenth tag', () => {
  expect(addTags([...'abcdefghijkl'], 'm', []).error).toMatch(/12 tags/);
});

it('suggests closet tags that match the text and that the item lacks', () => {
  expect(getTagSuggestions(['work'], 'WO', ['work', 'wool', 'linen'])).toEqual(['wool']);
});
