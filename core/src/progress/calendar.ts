/** A calendar date as YYYY-MM-DD, so dates sort as text. Instants are epoch milliseconds. */
export type LocalDate = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const utcDate = (at: number): LocalDate => new Date(at).toISOString().slice(0, 10);

export const addDays = (date: LocalDate, days: number): LocalDate =>
  utcDate(Date.parse(date) + days * DAY);

export const mondayOf = (date: LocalDate): LocalDate =>
  addDays(date, -((new Date(date).getUTCDay() + 6) % 7));

/** The Monday that names the UTC week of an instant. */
export const weekOf = (at: number): LocalDate => mondayOf(utcDate(at));

// Building a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formatters.set(key, formatter);
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

export function localDate(at: number, timeZone: string): LocalDate {
  const [month, day, year] = formatterFor(timeZone).format(at).split('/');
  return `${year}-${month}-${day}`;
}
