import { parseWebsiteUrl } from './website';

test.each([
  [' www.example.com ', 'https://www.example.com'],
  ['HTTP://example.com/menu?day=1', 'http://example.com/menu?day=1'],
  ['example.com/@cedar/café', 'https://example.com/@cedar/caf%C3%A9'],
  ['javascript:alert(1)', null],
  ['ftp://example.com', null],
  ['owner@example.com', null],
  ['our website', null],
  ['', null],
])('parseWebsiteUrl(%p) returns %p', (text, expected) => {
  expect(parseWebsiteUrl(text)).toBe(expected);
});
