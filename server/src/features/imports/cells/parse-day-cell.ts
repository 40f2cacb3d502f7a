import { addDays, isDay, type Day } from '@philanthropy/core/calendar/day';
import type { DateOrder } from '@philanthropy/core/imports/schemas';
import { CellError, quoteText } from '../problems';

const MONTH_NAMES = Array.from({ length: 12 }, (_, index) =>
  new Date(2000, index).toLocaleString('en-US', { month: 'long' }).toLowerCase(),
);
const TIME_SUFFIX =
  /(t|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|utc|gmt|[+-]\d\d(:?\d\d)?)?$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const SPREADSHEET_EPOCH = '1899-12-30';
// The serial numbers of 1954 to 2064.
const SPREADSHEET_SERIAL = /^[2-5]\d{4}([.,]\d+)?$/;
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 70;

/** The parts of a date in their written order, without its weekday and time. */
function splitDate(text: string): string[] {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .split(/[\s/.,\p{Pd}]+/u)
    .filter(Boolean);
}

function isShortNumber(part: string): boolean {
  return /^\d\d?$/.test(part);
}

/** The order that `text` proves, where one of its first two numbers cannot be a month. */
export function detectDateOrder(text: string): DateOrder | undefined {
  const [first = '', second = ''] = splitDate(text);
  if (!isShortNumber(first) || !isShortNumber(second)) return undefined;
  if (Number(first) > 12) return 'dmy';
  return Number(second) > 12 ? 'mdy' : undefined;
}

function findMonthNumber(part: string): string | undefined {
  const index = MONTH_NAMES.findIndex((name) => part.length >= 3 && name.startsWith(part));
  return index === -1 ? undefined : String(index + 1);
}

function joinDay(year: string, month: string, day: string): string {
  const century = Number(year) < FIRST_TWO_DIGIT_YEAR_OF_1900S ? '20' : '19';
  return `${year.length === 2 ? century : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function arrangeParts(text: string, order: DateOrder | undefined): string {
  const parts = splitDate(text);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return text;

  const [firstMonth, secondMonth] = [first, second].map(findMonthNumber);
  if (/^\d{4}$/.test(first)) return joinDay(first, secondMonth ?? second, third);
  if (firstMonth) return joinDay(third, firstMonth, second);
  if (secondMonth) return joinDay(third, secondMonth, first);

  const readings = { dmy: joinDay(third, second, first), mdy: joinDay(third, first, second) };
  const ownOrder = detectDateOrder(text);
  if (order && ownOrder && order !== ownOrder) {
    throw new CellError(
      `${quoteText(text)} doesn’t have the ${order === 'dmy' ? 'day' : 'month'} first, as the rest of the column does.`,
    );
  }
  if (!order && !ownOrder && readings.dmy !== readings.mdy && isDay(readings.dmy)) {
    throw new CellError(
      `Dates such as ${quoteText(text)} could have the day or the month first. Choose the date order.`,
      'date_order',
    );
  }
  return readings[order ?? ownOrder ?? 'dmy'];
}

/** The day is taken as written: a time or a UTC offset never moves it. */
export function parseDayCell(text: string, order: DateOrder | undefined): Day {
  const day = SPREADSHEET_SERIAL.test(text)
    ? addDays(SPREADSHEET_EPOCH, parseInt(text, 10))
    : arrangeParts(text, order);
  if (!isDay(day)) throw new CellError(`${quoteText(text)} isn’t a date. Write it as YYYY-MM-DD.`);
  return day;
}
