import { trustMarkup } from './html';
import { paginate } from './paginate';

const PAGE_HEIGHT = 10;

/** One block of height 1 for each character. */
function buildBlocks(text) {
  return [...text].map((character) => ({ height: 1, markup: trustMarkup(character) }));
}

function buildSection(groupTexts, fields = {}) {
  const renderContinuation = () => buildBlocks('+');
  const groups = groupTexts.map((text) => ({ blocks: buildBlocks(text), renderContinuation }));
  return { opening: buildBlocks('HH'), continuation: buildBlocks('h'), groups, ...fields };
}

function listPages(...sections) {
  return paginate(sections, PAGE_HEIGHT).map((page) =>
    page.map(({ markup }) => markup.source).join(''),
  );
}

test('a group that does not fit moves whole to the next page', () => {
  expect(listPages(buildSection(['aaaaa', 'bbbb']))).toEqual(['HHaaaaa', 'hbbbb']);
});

test('a group longer than a page is split under its continuation', () => {
  expect(listPages(buildSection(['a', 'bbbbbbbbbbbb']))).toEqual(['HHabbbbbbb', 'h+bbbbb']);
});

test('a split group leaves space for its note on every page but its last', () => {
  const [splitNote] = buildBlocks('>');
  const groups = [{ blocks: buildBlocks('a'.repeat(16)), splitNote }];
  expect(listPages(buildSection([], { groups }))).toEqual(['HHaaaaaaa>', 'haaaaaaaaa']);
});

test('an opening stays with its first group', () => {
  expect(listPages(buildSection(['aaaaa']), buildSection(['bb']))).toEqual(['HHaaaaa', 'HHbb']);
});

test('sections share a page unless one starts its own', () => {
  const sections = [
    buildSection(['a']),
    buildSection(['b']),
    buildSection(['c'], { startsPage: true }),
  ];
  expect(listPages(...sections)).toEqual(['HHaHHb', 'HHc']);
});

test('an opening longer than a page continues on the next', () => {
  const section = buildSection(['a'], { opening: buildBlocks('H'.repeat(12)) });
  expect(listPages(section)).toEqual(['HHHHHHHHHH', 'hHHa']);
});

test('a section with no groups is left out', () => {
  expect(listPages(buildSection([]), buildSection(['a']))).toEqual(['HHa']);
});
