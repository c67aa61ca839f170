export const PLURAL_COUNTS = [1, 2, 5, 21];

/** `common.moveCount` for each of `PLURAL_COUNTS`, by language. */
export const EXPECTED_MOVE_COUNTS = {
  en: ['1 move', '2 moves', '5 moves', '21 moves'],
  es: ['1 giro', '2 giros', '5 giros', '21 giros'],
  fr: ['1 coup', '2 coups', '5 coups', '21 coups'],
  de: ['1 Zug', '2 Züge', '5 Züge', '21 Züge'],
  pt: ['1 giro', '2 giros', '5 giros', '21 giros'],
  ru: ['1 ход', '2 хода', '5 ходов', '21 ход'],
  pl: ['1 ruch', '2 ruchy', '5 ruchów', '21 ruchów'],
  ja: ['1手', '2手', '5手', '21手'],
  ko: ['1회전', '2회전', '5회전', '21회전'],
  zh: ['1 步', '2 步', '5 步', '21 步'],
};
