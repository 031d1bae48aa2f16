// Japanese Excel reads full-width digits and signs like their ASCII forms.
const DIGIT = '[0-9０-９]';
const NUMERIC = '[0-9０-９\\s.,:/%()+\\-．，：／％（）＋－−¥￥\\\\$＄€£]';
const ERA = '令和|平成|昭和|大正|明治|[RHSTMＲＨＳＴＭ]';
const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';

const CONVERTED_TEXT_ALTERNATIVES = [
  // A formula, also behind invisible characters and over several lines.
  '[\\s\\u200B-\\u200F\\u2060]*[=+\\-@＝＋－−＠]',
  // 0012, 1-2, 10:30, 5%, (100), 4901234567890123, 12E3, 10 A (a time)
  `${NUMERIC}+(?:[eｅ]${NUMERIC}+|[ap]m| [ap])?$`,
  // MAR-1, 1 May 2026
  `(?:${MONTH})${NUMERIC}+$|${NUMERIC}+(?:${MONTH})${NUMERIC}*$`,
  // R8.4.1
  `(?:${ERA})${DIGIT}+(?:[./\\-．／－]${DIGIT}+){2}$`,
  // 4月1日, 令和8年4月, 10時30分, 10時. Excel leaves 60日 and 4月 as they are.
  `(?:${ERA})?(?:(?:${NUMERIC}+|元)[年月日時分秒]){2,}${NUMERIC}*$`,
  `${DIGIT}+時$`,
  '(?:true|false|#(?:n/a|name\\?|(?:div/0|null|num|ref|value)!))$',
];

const CONVERTED_TEXT_PATTERN = new RegExp(
  `^(?:${CONVERTED_TEXT_ALTERNATIVES.join('|')})`,
  'i',
);

/**
 * Prefixes an apostrophe to `text` that a spreadsheet would evaluate or convert
 * to another type. Quoting prevents neither.
 */
export function escapeCellText(text) {
  return CONVERTED_TEXT_PATTERN.test(text) ? `'${text}` : text;
}
