import { expect, it } from 'vitest';
import { formatDegreesMinutes, getCompassPoint } from '../src';

it('formats degrees and decimal minutes', () => {
  expect(formatDegreesMinutes({ lat: 39.2247, lng: -106.002 })).toBe('39°13.482′N 106°00.120′W');
});

it('carries minutes that round to 60 into the degrees', () => {
  expect(formatDegreesMinutes({ lat: -13.9999999, lng: 144.5 })).toBe('14°00.000′S 144°30.000′E');
});

it.each([
  [{ lat: 40, lng: -106.1 }, 'N'],
  [{ lat: 39.8, lng: -105 }, 'NE'],
  [{ lat: 39, lng: -107 }, 'W'],
])('returns the compass point of %j', (destination, expectedPoint) => {
  expect(getCompassPoint({ lat: 39, lng: -106 }, destination)).toBe(expectedPoint);
});
