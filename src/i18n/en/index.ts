import { cameras } from './cameras';
import { common } from './common';
import { firstRun } from './firstRun';
import { fleet } from './fleet';
import { odds } from './odds';
import { places } from './places';
import { reminders } from './reminders';
import { routes } from './routes';
import { sailings } from './sailings';
import { settings } from './settings';
import { transit } from './transit';

export const en = { common, firstRun, routes, sailings, odds, settings, reminders, places, transit, fleet, cameras };
