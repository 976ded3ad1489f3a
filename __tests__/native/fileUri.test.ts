import { expect, it } from '@jest/globals';

import { convertPathToUri, convertUriToPath } from '../../src/platform/native/fileUri';

const PATH = '/cache/caffè #1?/100%.zip';
const URI = 'file:///cache/caff%C3%A8%20%231%3F/100%25.zip';

it('percent-encodes each path segment', () => {
  expect(convertPathToUri(PATH)).toBe(URI);
});

it('decodes a file URI', () => {
  expect(convertUriToPath(URI)).toBe(PATH);
});

it('rejects another scheme', () => {
  expect(() => convertUriToPath('content://downloads/1')).toThrow('Expected a file:// URI');
});
