import { UsageError } from '../../command';
import type { Service } from '../timetable';
import { type Archive, readOptionalTable } from './archive';
import { addRecord, parseDate, parseInteger } from './fields';

const WEEKDAY_COLUMNS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;
const SERVICE_ADDED = 1;

/** Returns services by id, from calendar.txt and calendar_dates.txt. A feed needs only one of the two. */
export async function readServices(archive: Archive): Promise<Map<string, Service>> {
  const services = new Map<string, Service>();

  const required = ['service_id', ...WEEKDAY_COLUMNS, 'start_date', 'end_date'] as const;
  await readOptionalTable(archive, 'calendar.txt', { required }, (row) => {
    const weekdays = WEEKDAY_COLUMNS.flatMap((column, day) => (parseInteger(row, column, { max: 1 }) ? [day] : []));
    const weekly = { weekdays, startDate: parseDate(row, 'start_date'), endDate: parseDate(row, 'end_date') };
    addRecord(row, 'service_id', services, { weekly, exceptions: new Map() });
  });

  await readOptionalTable(
    archive,
    'calendar_dates.txt',
    { required: ['service_id', 'date', 'exception_type'] },
    (row) => {
      const service = services.get(row.service_id) ?? { weekly: null, exceptions: new Map() };
      const exceptionType = parseInteger(row, 'exception_type', { min: 1, max: 2 });
      service.exceptions.set(parseDate(row, 'date'), exceptionType === SERVICE_ADDED);
      services.set(row.service_id, service);
    },
  );

  if (services.size === 0) {
    throw new UsageError(`${archive.label}: neither calendar.txt nor calendar_dates.txt defines a service.`);
  }
  return services;
}

/** Returns the first and last date that `services` describe; undefined when they never run. */
export function findDateRange(services: Iterable<Service>): { firstDate: string; lastDate: string } | undefined {
  const dates: string[] = [];
  for (const { weekly, exceptions } of services) {
    if (weekly && weekly.weekdays.length > 0) dates.push(weekly.startDate, weekly.endDate);
    for (const [date, isAdded] of exceptions) if (isAdded) dates.push(date);
  }
  dates.sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  return firstDate && lastDate ? { firstDate, lastDate } : undefined;
}
