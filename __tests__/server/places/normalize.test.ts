import fc from 'fast-check';

import { formatName, normalizeName, tokenizeText } from '../../../server/places/normalize';
import { isWithinOneEdit, listDeletions } from '../../../server/places/typos';

const anyText = fc.string({ unit: 'binary' });
const streetWords = fc.array(fc.constantFrom('Northeast', 'SW', '45th', 'Third', 'Sand', 'Point', 'Avenue', 'St'), {
  minLength: 1,
});

describe('normalizeName', () => {
  it.each([
    ['Northeast 45th Street', 'N.E. 45 St.'],
    ['North East Third Place', 'NE 3rd Pl'],
    ['NE 45th St', 'ne45thst'],
    ['Mount Baker Boulevard', 'Mt. Baker Blvd'],
    ['Martin Luther King Junior Way South', 'MLK Way So.'],
    ['M L KING JR WAY S', 'Martin Luther King Way S'],
    ['State Highway 305 NE', 'SR-305 NE'],
    ['State Route 104', 'WA-104'],
    ["O'Brien Road", 'O’Brien Rd'],
    ['Peña Court', 'PENA CT'],
    ['Pine St & 9th Ave', 'Pine St and 9th Ave'],
  ])('gives %j and %j the same key', (first, second) => {
    expect(normalizeName(first)).toBe(normalizeName(second));
  });

  it('keeps a prefixed and a suffixed direction apart', () => {
    expect(normalizeName('NE 45th St')).not.toBe(normalizeName('45th St NE'));
  });

  it('ignores case', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(normalizeName(text.toUpperCase())).toBe(normalizeName(text.toLowerCase()));
      }),
    );
  });

  it('ignores which spaces and punctuation separate the words', () => {
    const separator = fc.string({ unit: fc.constantFrom(...' \t\n\u00A0,.-;'), minLength: 1 });
    fc.assert(
      fc.property(streetWords, separator, (words, between) => {
        expect(normalizeName(between + words.join(between) + between)).toBe(normalizeName(words.join(' ')));
      }),
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(streetWords, (words) => {
        const key = normalizeName(words.join(' '));
        expect(normalizeName(key)).toBe(key);
      }),
    );
  });
});

describe('tokenizeText', () => {
  it('yields only alphanumeric tokens, which are safe in a tsquery', () => {
    fc.assert(
      fc.property(fc.oneof(anyText, fc.string()), (text) => {
        expect(tokenizeText(text).filter((token) => !/^[a-z0-9]+$/.test(token))).toEqual([]);
      }),
    );
  });
});

describe('formatName', () => {
  it.each([
    ['NE  45TH ST', 'NE 45th St'],
    ['w mcgraw st', 'W McGraw St'],
    ["O'BRIEN'S LN", "O'Brien's Ln"],
    ['LAKE OF THE WOODS', 'Lake of the Woods'],
    ['SEDRO-WOOLLEY', 'Sedro-Woolley'],
    ['SeaTac', 'SeaTac'],
  ])('formats %j as %j', (name, expected) => {
    expect(formatName(name)).toBe(expected);
  });
});

describe('typos', () => {
  const ALPHABET = [...'abc'];
  const word = fc.string({ unit: fc.constantFrom(...ALPHABET), maxLength: 4 });

  function listEdits(text) {
    return Array.from({ length: text.length + 1 }, (_value, index) => {
      const [head, tail] = [text.slice(0, index), text.slice(index)];
      const transposed = tail.charAt(1) + tail.charAt(0) + tail.slice(2);
      const withLetter = ALPHABET.flatMap((letter) => [letter + tail, letter + tail.slice(1)]);
      return [tail, tail.slice(1), transposed, ...withLetter].map((editedTail) => head + editedTail);
    }).flat();
  }

  it('detects one edit exactly as enumerating the edits does', () => {
    fc.assert(
      fc.property(word, word, (a, b) => {
        expect(isWithinOneEdit(a, b)).toBe(listEdits(a).includes(b));
      }),
      { numRuns: 2_000 },
    );
  });

  it('gives a word and each of its typos a common search term', () => {
    fc.assert(
      fc.property(word, (original) => {
        const indexedTerms = [original, ...listDeletions(original)];
        const isRetrieved = (typo) => [typo, ...listDeletions(typo)].some((term) => indexedTerms.includes(term));
        expect(listEdits(original).filter((typo) => !isRetrieved(typo))).toEqual([]);
      }),
    );
  });
});
