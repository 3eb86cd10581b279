import fc from 'fast-check';
import { forward } from 'mgrs';
import { describe, expect, it } from 'vitest';
import {
  formatDecimalDegrees,
  formatDegreesMinutes,
  getDistanceMeters,
  parseCoordinateCells,
  parseCoordinates,
} from '../src';
// The expected results in this file are model-labelled.
import cases from './fixtures/coordinates.json';

const PROPERTY_OPTIONS = { seed: 135_617, numRuns: 3000 };

function createExpectedResult(lat, lng) {
  return { kind: 'coordinates', lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) };
}

function generateDegrees(min, max) {
  return fc.integer({ min: min * 1e7, max: max * 1e7 }).map((value) => value / 1e7);
}

const anyPosition = fc.record({ lat: generateDegrees(-90, 90), lng: generateDegrees(-180, 180) });
const americanPosition = fc.record({
  lat: generateDegrees(17, 72),
  lng: generateDegrees(-179, -64),
});

describe('parseCoordinates', () => {
  it.each(cases.filter(({ kind }) => kind === 'coordinates'))(
    'reads $input',
    ({ input, lat, lng }) => {
      expect(parseCoordinates(input)).toEqual(createExpectedResult(lat, lng));
    },
  );

  it.each(cases.filter(({ kind }) => kind !== 'coordinates'))(
    'classifies $input as $kind',
    ({ input, kind }) => {
      expect(parseCoordinates(input).kind).toBe(kind);
    },
  );

  it.each([
    ['Long: -74.006 Lat: 40.7128', 40.7128, -74.006],
    ['39-44-21.0N 104-59-25.0W', 39.73917, -104.99028],
    ['39 deg 44.35 min north 104 deg 59.42 min west', 39.73917, -104.99033],
    ['-0 30.0, -0 15.0', -0.5, -0.25],
    ['39,7392, -104,9903', 39.7392, -104.9903],
    ['13.4443, +144.7937', 13.4443, 144.7937],
    [forward([-157.8583, 21.3069]), 21.3069, -157.8583],
  ])('reads %s', (input, lat, lng) => {
    expect(parseCoordinates(input)).toEqual(createExpectedResult(lat, lng));
  });

  it.each([
    ['39.7392, 104.9903', 'no direction'],
    ['-74.006, 40.7128', 'swapped'],
    ['N39 64.35 W104 59.42', 'Minutes'],
    ['39 44 75 N 104 59 25 W', 'Seconds'],
    ['95.7392, -104.9903', '90 degrees'],
    ['39.7392, -194.9903', '180 degrees'],
    ['39.7392 N, 104.9903 N', 'one longitude'],
    ['39.7392 N, -104.9903 E', 'sign disagrees'],
    ['39 44 21 59 25 W', 'where the latitude ends'],
    ['39.7392, -104', 'Whole degrees'],
    ['39.44.35 -104.59.42', 'can’t be read'],
    ['39.7392, -104.9903, 5280', 'can’t be read'],
    ['13S ED 00831 9881', 'same length'],
    ['13T ED 00831 98811', 'not in grid zone 13T'],
    ['13S 500831 4398811', 'UTM'],
  ])('names the cause for %s', (input, expectedCause) => {
    expect(parseCoordinates(input).reason).toContain(expectedCause);
  });

  it.each(['', '45 N 100 W', '1230 N 10400 W', '303-555-0142', '12 Elm 80440', '212.5'])(
    'leaves "%s" to search',
    (input) => {
      expect(parseCoordinates(input)).toEqual({ kind: 'text' });
    },
  );

  it.each([
    ['degrees and minutes', anyPosition, formatDegreesMinutes],
    ['decimal degrees', americanPosition, formatDecimalDegrees],
  ])('parses formatted %s back to within 3 m', (_name, positions, formatPosition) => {
    fc.assert(
      fc.property(positions, (position) => {
        const result = parseCoordinates(formatPosition(position));

        expect(getDistanceMeters(position, result)).toBeLessThanOrEqual(3);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['without its minus sign', (position) => formatDecimalDegrees(position).replace('-', '')],
    ['without letters', (position) => formatDegreesMinutes(position).replace(/[NW]/g, '')],
    ['without spaces', (position) => formatDegreesMinutes(position).replace(' ', '')],
    ['without marks', (position) => formatDegreesMinutes(position).replace(/[°′]/g, '')],
    ['with periods for marks', (position) => formatDegreesMinutes(position).replace(/°/g, '.')],
    ['with decimal commas', (position) => formatDecimalDegrees(position).replace(/\./g, ',')],
    ['with longitude first', ({ lat, lng }) => formatDecimalDegrees({ lat: lng, lng: lat })],
    ['with an elevation', (position) => `${formatDecimalDegrees(position)} 12`],
    ['as a grid reference', ({ lat, lng }) => forward([lng, lat])],
  ])('never reads a position typed %s as another position', (_name, formatPosition) => {
    fc.assert(
      fc.property(americanPosition, (position) => {
        const result = parseCoordinates(formatPosition(position));

        expect(result).toSatisfy(
          ({ kind }) => kind === 'invalid' || getDistanceMeters(position, result) <= 3,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseCoordinateCells', () => {
  it.each([
    ['39.7392', '-104.9903', 39.7392, -104.9903],
    ['39,7392', '−104,9903', 39.7392, -104.9903],
    ["39° 44.35' N", "104° 59.42' W", 39.73917, -104.99033],
    ['39', '-105', 39, -105],
    ['(14.2756)', '170.702-', -14.2756, -170.702],
    ['13.4443', '144.7937', 13.4443, 144.7937],
  ])('reads %s and %s', (latCell, lngCell, lat, lng) => {
    expect(parseCoordinateCells(latCell, lngCell)).toEqual(createExpectedResult(lat, lng));
  });

  it.each([
    ['', '-104.9903', 'missing'],
    ['0', '0', 'missing'],
    ['north field', '-104.9903', 'latitude can’t be read'],
    ['39.7392', '104.9903', 'no direction'],
    ['-74.006', '40.7128', 'swapped'],
    ['394421.5', '-1045925.5', '90 degrees'],
  ])('names the cause for "%s" and "%s"', (latCell, lngCell, expectedCause) => {
    expect(parseCoordinateCells(latCell, lngCell).reason).toContain(expectedCause);
  });
});
