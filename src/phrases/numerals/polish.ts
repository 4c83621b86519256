import type { Numerals } from './spellNumber';

/** Omits "jedna", which does not combine: 21 keeps "jeden" in every gender. */
export const FEMININE_NUMERALS: Numerals = {
  words: { 2: 'dwie' },
  tens: {
    20: 'dwadzieścia',
    30: 'trzydzieści',
    40: 'czterdzieści',
    50: 'pięćdziesiąt',
    60: 'sześćdziesiąt',
    70: 'siedemdziesiąt',
    80: 'osiemdziesiąt',
    90: 'dziewięćdziesiąt',
    100: 'sto',
  },
};

const FEMININE_ORDINAL_TENS = {
  20: 'dwudziesta',
  30: 'trzydziesta',
  40: 'czterdziesta',
  50: 'pięćdziesiąta',
  60: 'sześćdziesiąta',
  70: 'siedemdziesiąta',
  80: 'osiemdziesiąta',
  90: 'dziewięćdziesiąta',
};

export const FEMININE_ORDINALS: Numerals = {
  words: {
    1: 'pierwsza',
    2: 'druga',
    3: 'trzecia',
    4: 'czwarta',
    5: 'piąta',
    6: 'szósta',
    7: 'siódma',
    8: 'ósma',
    9: 'dziewiąta',
    10: 'dziesiąta',
    11: 'jedenasta',
    12: 'dwunasta',
    13: 'trzynasta',
    14: 'czternasta',
    15: 'piętnasta',
    16: 'szesnasta',
    17: 'siedemnasta',
    18: 'osiemnasta',
    19: 'dziewiętnasta',
    ...FEMININE_ORDINAL_TENS,
  },
  tens: FEMININE_ORDINAL_TENS,
};

const GENITIVE_TENS = {
  20: 'dwudziestu',
  30: 'trzydziestu',
  40: 'czterdziestu',
  50: 'pięćdziesięciu',
  60: 'sześćdziesięciu',
  70: 'siedemdziesięciu',
  80: 'osiemdziesięciu',
  90: 'dziewięćdziesięciu',
};

/** "jeden" is the invariant form that ends 21, 31 and so on. */
export const GENITIVE_NUMERALS: Numerals = {
  words: {
    1: 'jeden',
    2: 'dwóch',
    3: 'trzech',
    4: 'czterech',
    5: 'pięciu',
    6: 'sześciu',
    7: 'siedmiu',
    8: 'ośmiu',
    9: 'dziewięciu',
    10: 'dziesięciu',
    11: 'jedenastu',
    12: 'dwunastu',
    13: 'trzynastu',
    14: 'czternastu',
    15: 'piętnastu',
    16: 'szesnastu',
    17: 'siedemnastu',
    18: 'osiemnastu',
    19: 'dziewiętnastu',
    ...GENITIVE_TENS,
  },
  tens: GENITIVE_TENS,
};
