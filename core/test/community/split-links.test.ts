import { expect, test } from 'vitest';
import { splitLinks } from '../../src/community/split-links';

test.each([
  ['See https://example.org/report.', ['https://example.org/report']],
  [
    '(http://example.org/a?b=1), then https://example.org/',
    ['http://example.org/a?b=1', 'https://example.org/'],
  ],
  ['<a href="https://example.org">here</a>', ['https://example.org']],
  ['javascript:alert(1) file:///etc/hosts mailto:a@example.org', []],
  ['https:// is a prefix', []],
])('the links in %j are %j', (text, expected) => {
  expect(
    splitLinks(text)
      .filter((segment) => segment.isLink)
      .map((segment) => segment.text),
  ).toEqual(expected);
});

test('the segments join back to the text', () => {
  const text = 'https://example.org\n**and** https://example.org/é, <b>too</b>';

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
