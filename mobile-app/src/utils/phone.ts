import { extractDigits } from '@liftline/domain';
import { formatWithMask } from 'react-native-mask-input';

/** Returns a template with one `#` for every digit, so that no digit is ever cut off. */
function getPhoneTemplate(digits: string, hasPlusSign: boolean): string {
  const isNorthAmerican = digits.startsWith('1') && digits.length <= 11;
  if (hasPlusSign) {
    return isNorthAmerican ? '+# (###) ###-####' : `+${'#'.repeat(digits.length)}`;
  }
  if (digits.length <= 7) {
    return '###-####';
  }
  if (isNorthAmerican) {
    return '# (###) ###-####';
  }
  return digits.length <= 10 ? '(###) ###-####' : '#'.repeat(digits.length);
}

export function formatPhone(text: string): string {
  const digits = extractDigits(text);
  const hasPlusSign = /^\D*\+/.test(text);
  const mask = Array.from(getPhoneTemplate(digits, hasPlusSign), (character) =>
    character === '#' ? /\d/ : character,
  );
  return formatWithMask({ text: hasPlusSign ? `+${digits}` : digits, mask }).masked;
}

export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}
