export interface AddressParts {
  number: string;
  street: string;
  town: string;
  postcode: string;
}

type TypingStyle = (address: AddressParts, random: () => number) => string;

const ABBREVIATIONS = Object.entries({
  north: 'n',
  south: 's',
  east: 'e',
  west: 'w',
  northeast: 'ne',
  northwest: 'nw',
  southeast: 'se',
  southwest: 'sw',
  avenue: 'ave',
  boulevard: 'blvd',
  court: 'ct',
  drive: 'dr',
  lane: 'ln',
  place: 'pl',
  road: 'rd',
  street: 'st',
});
const SHORT_FORMS = new Map(ABBREVIATIONS);
const LONG_FORMS = new Map(ABBREVIATIONS.map(([longForm, shortForm]) => [shortForm, longForm]));

function replaceWords(text: string, replacements: Map<string, string>): string {
  return text.replace(/\w+/g, (word) => replacements.get(word.toLowerCase()) ?? word);
}

/** Deletes, doubles, replaces or transposes one letter, in any word of four letters or more. */
function insertTypo(text: string, random: () => number): string {
  const letterIndexes = [...text.matchAll(/[a-z]{4,}/gi)].flatMap((match) =>
    Array.from(match[0].slice(1), (_letter, offset) => match.index + offset),
  );
  const index = letterIndexes[Math.floor(random() * letterIndexes.length)] ?? 0;
  const [letter, nextLetter] = [text.charAt(index), text.charAt(index + 1)];
  const otherLetter = String.fromCharCode(97 + Math.floor(random() * 26));
  const edits = [nextLetter, letter + letter + nextLetter, otherLetter + nextLetter, nextLetter + letter];
  return text.slice(0, index) + edits[Math.floor(random() * edits.length)] + text.slice(index + 2);
}

/** The ways in which people type one address, for the recordings suite and the benchmark. */
export const TYPING_STYLES = {
  'spelled out': ({ number, street, town }) => `${number} ${replaceWords(street, LONG_FORMS)}, ${town}`,
  abbreviated: ({ number, street, town }) => `${number} ${replaceWords(street, SHORT_FORMS)} ${town}`.toLowerCase(),
  'with stray spaces and punctuation': ({ number, street, town }) => {
    const dottedStreet = replaceWords(street, SHORT_FORMS).replace(/\b([ns])([ew])\b/i, '$1.$2');
    return `  ${number} - ${dottedStreet.replaceAll(' ', '.  ')}. ,${town.toUpperCase()} `;
  },
  'with a unit': ({ number, street, town }, random) =>
    `${number} ${street}${random() < 0.5 ? ', Apt. 4B,' : ' #210'} ${town}`,
  'with the state and ZIP': ({ number, street, town, postcode }) => `${number} ${street}, ${town}, WA ${postcode}, USA`,
  'with one typo': ({ number, street, town }, random) =>
    insertTypo(`${number} ${replaceWords(street, LONG_FORMS)}, ${town}`, random),
  'without the town': ({ number, street }) => `${number} ${street}`,
  'half typed': ({ number, street }) => `${number} ${street.slice(0, Math.ceil(street.length / 2))}`,
} satisfies Record<string, TypingStyle>;
