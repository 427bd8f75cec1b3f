import { escapeCell, unescapeCell } from './cellEscaping.js';

test.each([
  '=1+1',
  '+852',
  '-1',
  '@SUM(A1)',
  '＝1',
  '08:15',
  '2027-02-01',
  '12',
  '$5',
  'TRUE',
  'May 1',
  '下午6:00',
])('marks %s as text', (cell) => {
  expect(escapeCell(cell)).toBe(`'${cell}`);
});

test.each(['', 'To HKUST', 'Marina Cove', '往科大', 'https://ferry.example'])(
  'leaves %j as it is',
  (cell) => {
    expect(escapeCell(cell)).toBe(cell);
  }
);

test('keeps the apostrophe that starts a text', () => {
  expect(unescapeCell(escapeCell("'Express' bus"))).toBe("'Express' bus");
});
