import { MINUTES_PER_HOUR } from '@Domain/Time/units';

const DURATION_PATTERN =
  /^(?:(\d+(?:[.,]\d+)?)\s*(?:h|hrs?|hours?|:)\s*)?(?:(\d+)\s*(?:m|mins?|minutes?)?)?$/;

/** Arabic-Indic, Persian and full-width digits. The low four bits of each code are its value. */
const LOCALIZED_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Parses "45", "45 min", "1h 30m", "1.5h" or "1:30". Returns NaN for any other text. */
export function parseMinutes(text: string): number {
  const normalizedText = text
    .trim()
    .toLowerCase()
    .replace(LOCALIZED_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
  const [matchedText, hoursText = '0', minutesText = '0'] =
    DURATION_PATTERN.exec(normalizedText) ?? [];
  const hours = Number(hoursText.replace(',', '.'));
  const minutes = Number(minutesText);
  return !matchedText || (hours > 0 && minutes >= MINUTES_PER_HOUR)
    ? Number.NaN
    : Math.round(hours * MINUTES_PER_HOUR) + minutes;
}
