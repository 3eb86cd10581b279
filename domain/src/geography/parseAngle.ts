type Axis = 'lat' | 'lng';

/** A latitude or a longitude as written, before range checks. */
export interface Angle {
  degrees: number;
  minutes: number;
  seconds: number;
  /** `+`, `-` or empty. */
  sign: string;
  /** `N`, `S`, `E`, `W` or empty. */
  hemisphere: string;
  /** The axes that a label such as `Lat:` and the hemisphere name. */
  axes: Axis[];
  isWholeDegrees: boolean;
}

const ANGLE_PATTERN = /^(LAT|LNG)? ?([NSEW]?) ?([+-]?) ?(\d|\d[\d .,:°'"-]*[\d°'"]) ?([NSEW]?)$/;

// Each pattern captures degrees, minutes and seconds. Only the last part has a fraction.
const SEPARATED_PATTERNS = [
  /^(\d+(?:\.\d+)?)°?$/,
  /^(\d{1,3})[° :](\d{1,2}(?:\.\d+)?)'?$/,
  /^(\d{1,3})[° :](\d{1,2})[' :](\d{1,2}(?:\.\d+)?)"?$/,
];
// Without a hemisphere letter, these would also match projected meters and phone numbers.
const AVIATION_PATTERNS = [
  /^(\d{2,3})(\d\d\.\d+)$/,
  /^(\d{2,3})(\d\d)(\d\d(?:\.\d+)?)$/,
  /^(\d{1,3})-(\d{1,2}\.\d+)$/,
  /^(\d{1,3})-(\d{1,2})-(\d{1,2}(?:\.\d+)?)$/,
];

/** Reduces the spellings of signs, marks, labels and hemispheres to those of `parseAngle`. */
export function normalizeCoordinateText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]|DEG(REES)?/g, '°')
    .replace(/[‘’′´`]|MIN(UTES)?/g, "'")
    .replace(/[“”″]|''|SEC(ONDS)?/g, '"')
    .replace(/LAT(ITUDE)?[\s.:=]*/g, 'LAT')
    .replace(/(LONGITUDE|LONG|LON|LNG)[\s.:=]*/g, 'LNG')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(/[\s()[\]\u200B-\u200F\u202A-\u202E]+/g, ' ')
    .replace(/ ?([°'"]) ?/g, '$1')
    .trim();
}

/** Returns undefined unless all of `normalizedText` has the form of one angle. */
export function parseAngle(normalizedText: string): Angle | undefined {
  const [, label, prefix = '', sign = '', magnitude, suffix = ''] =
    ANGLE_PATTERN.exec(normalizedText) ?? [];
  if (!magnitude || (prefix && suffix)) {
    return undefined;
  }
  const hemisphere = prefix || suffix;
  const patterns = hemisphere ? [...AVIATION_PATTERNS, ...SEPARATED_PATTERNS] : SEPARATED_PATTERNS;
  const decimalMagnitude = magnitude.replace(',', '.');
  const [, degrees, minutes, seconds] =
    patterns.find((pattern) => pattern.test(decimalMagnitude))?.exec(decimalMagnitude) ?? [];
  if (!degrees) {
    return undefined;
  }

  const axes: Axis[] = [];
  if (label) {
    axes.push(label === 'LAT' ? 'lat' : 'lng');
  }
  if (hemisphere) {
    axes.push('NS'.includes(hemisphere) ? 'lat' : 'lng');
  }
  return {
    degrees: Number(degrees),
    minutes: Number(minutes ?? 0),
    seconds: Number(seconds ?? 0),
    sign,
    hemisphere,
    axes,
    isWholeDegrees: minutes === undefined && !degrees.includes('.'),
  };
}

export function convertToDecimalDegrees(angle: Angle): number {
  const magnitude = angle.degrees + angle.minutes / 60 + angle.seconds / 3600;
  const isNegative = angle.sign === '-' || angle.hemisphere === 'S' || angle.hemisphere === 'W';
  return isNegative && magnitude > 0 ? -magnitude : magnitude;
}
