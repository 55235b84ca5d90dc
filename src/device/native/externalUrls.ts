import { Platform } from 'react-native';

/**
 * The `tel:` URL of the first number in `phoneNumber`, or `null` if it holds none. Only digits
 * and a leading plus remain, so that typed text cannot become a dialer code.
 */
export function buildDialerUrl(phoneNumber: string): string | null {
  // A letter, comma or semicolon ends the number: what follows is an extension or a second number.
  const firstNumber = /\+?[^\p{L}\d+,;]*\d[^\p{L}+,;]*/u.exec(phoneNumber)?.[0];
  if (!firstNumber) return null;
  // In "+44 (0)20 ..." the bracketed trunk prefix is not dialled.
  const dialledText = firstNumber.startsWith('+') ? firstNumber.replace('(0)', '') : firstNumber;
  return `tel:${dialledText.replace(/[^\d+]/g, '')}`;
}

export function buildDirectionsUrl(address: string): string {
  const singleLine = address.trim().replace(/,?\s*\n\s*/g, ', ');
  // `encodeURIComponent` keeps parentheses, which mark a label in a `geo:` query.
  const query = encodeURIComponent(singleLine).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return Platform.OS === 'ios' ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`;
}
