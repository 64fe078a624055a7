import { plainText } from './plainText';

test.each([
  ['paragraphs and breaks become lines', '<p>One<br>Two</p><p>Three</p>', 'One\nTwo\nThree'],
  ['entities are decoded', 'Stra&szlig;e &amp; Platz', 'Straße & Platz'],
  ['scripts and styles are dropped', '<style>p {}</style>Go<script>run()</script>', 'Go'],
  [
    'plain text keeps its signs and lines',
    'Take the <6> & wait < 5 min\r\nSorry',
    'Take the <6> & wait < 5 min\nSorry',
  ],
])('%s', (_, markup, text) => {
  expect(plainText(markup)).toBe(text);
});

test('a text past the limit is cut', () => {
  expect(plainText('a'.repeat(1_000_000))).toHaveLength(10_000);
});
