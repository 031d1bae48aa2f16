import { escapeCellText } from './escapeCellText';

it.each([
  '=1+1',
  '+81 3 1234 5678',
  '-5円で回答',
  '@SUM(A1)',
  '=1+1\nsecond line',
  '- steel\n- labour',
  ' =1+1',
  '\t=1+1',
  '\n=1+1',
  '\u3000=1+1',
  '\u200B=1+1',
  '＝1+1',
  '＋5円',
  '－5円',
  '＠135円',
])('escapes the formula %j', text => {
  expect(escapeCellText(text)).toBe(`'${text}`);
});

it.each([
  '0012',
  '００１２',
  '4901234567890123456',
  '1.50',
  '12E3',
  '5%',
  '(100)',
  '¥1,200',
  '1-2',
  '１－２',
  '3/4',
  '2301-05-06',
  'MAR-1',
  '1 May',
  'R8.4.1',
  '4月1日',
  '令和8年4月1日',
  '令和元年5月',
  '10:30',
  '10時',
  '10時30分',
  '10 A',
  'true',
  '#N/A',
])('escapes %j, which a spreadsheet converts to another type', text => {
  expect(escapeCellText(text)).toBe(`'${text}`);
});

it.each([
  '',
  '130円では不可',
  '60日',
  '4月',
  '4月1日から適用',
  '60 days',
  '¥115 a piece',
  'BR-0012',
  'M8',
  '3M',
  'May',
  'sato@example.com',
  'first line\n=1+1',
  '(株)青葉',
  '髙﨑製作所',
])('leaves %j unchanged', text => {
  expect(escapeCellText(text)).toBe(text);
});
