import { matching } from './matching';

const OPTIONS = [
  { id: 'America/New_York', name: 'توقيت نيويورك' },
  { id: 'America/Sao_Paulo', name: 'São Paulo Time' },
  { id: 'Asia/Dubai', name: 'توقيت الإمارات العربية المتحدة' },
  { id: 'KWD', name: 'دينار كويتي' },
];

test.each([
  [' new york ', 'America/New_York'],
  ['SÃO', 'America/Sao_Paulo'],
  ['الامارات العربيه', 'Asia/Dubai'],
  ['الدينار الكويتى', 'KWD'],
  ['kwd', 'KWD'],
])('"%s" finds %s alone', (typed, id) => {
  expect(matching(OPTIONS, typed).map((option) => option.id)).toEqual([id]);
});
