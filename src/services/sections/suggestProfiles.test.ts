import { suggestProfiles } from './suggestProfiles';

test.each([
  ['ipe 2', ['IPE200', 'IPE220', 'IPE240', 'IPE270']],
  ['he20', ['HEA200', 'HEB200', 'HEM200']],
  ['HE200B', ['HEB200']],
  ['unp16', ['UPN160']],
  ['330', ['IPE330']],
  ['', []],
  ['SHS40', []],
])('"%s" suggests %j', (text, expected) => {
  expect(suggestProfiles(text)).toEqual(expected);
});
