import memoize from "lodash/memoize";
import { memoizeByReference } from "@/utils/memoizeByReference";

// The emoji selector, Latin and Greek letters, combining accents, punctuation and one Han variant.
// Kana, Hangul and Cyrillic stay composed, because their marks make different letters.
const FOLDABLE_CHARACTERS = /[\ufe0f'臺\u00df-\u03ce\u1e00-\u201f]/g;
// People leave out the apostrophe in "Xi'an" or "Hawaiʻi" as they leave out accents.
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}'‘’ʻʼ]/gu;
// The full stop is here also because a phone's keyboard types one for a double space.
const TERM_SEPARATORS = /[ ,、.。·・"-]/;
const HIRAGANA = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 0x60;

// Characters that Unicode does not decompose, under the spelling that a plain keyboard gives them.
const VARIANTS_BY_SPELLING = {
  ae: "æ",
  d: "đð",
  e: "ə",
  h: "ħ",
  i: "ı",
  l: "ł",
  o: "ø",
  oe: "œ",
  ss: "ß",
  th: "þ",
  σ: "ς",
  台: "臺",
  '"': "“”",
  "-": "‐–—",
};

const SPELLINGS = new Map(
  Object.entries(VARIANTS_BY_SPELLING).flatMap(([spelling, variants]) =>
    [...variants].map((variant) => [variant, spelling]),
  ),
);

const foldCharacter = memoize((character) => {
  const baseCharacter = character.normalize("NFD").replace(IGNORED_CHARACTERS, "");
  return SPELLINGS.get(baseCharacter) ?? baseCharacter;
});

function foldCharacters(text) {
  return text.normalize("NFKC").toLowerCase().replace(FOLDABLE_CHARACTERS, foldCharacter);
}

/** Removes the differences of case, Latin accents, character width and spacing from `text`. */
export function foldSearchText(text) {
  return foldCharacters(text).replace(/\s+/g, " ").trim();
}

/** Returns a predicate that tells whether folded text holds every word of `query`, in any order. */
export function createQueryMatcher(query) {
  const terms = foldSearchText(query).split(TERM_SEPARATORS).filter(Boolean);
  // A Japanese keyboard shows a katakana word in hiragana until the user converts it.
  const katakanaTerms = terms.map((term) =>
    term.replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET)),
  );
  return (foldedText) =>
    terms.every(
      (term, index) =>
        foldedText.includes(term) ||
        (katakanaTerms[index] !== term && foldedText.includes(katakanaTerms[index])),
    );
}

/** Returns the folded name, place and story. Its spacing is left as is: no term holds a space. */
export const getSearchText = memoizeByReference(({ name, place, story }) =>
  foldCharacters(`${name} ${place ?? ""} ${story}`),
);

/** Returns the `magnets` whose name, place and story together hold every word of `query`. */
export function searchMagnets(magnets, query) {
  const matchesQuery = createQueryMatcher(query);
  return magnets.filter((magnet) => matchesQuery(getSearchText(magnet)));
}
