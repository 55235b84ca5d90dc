import archive from './archive.json';
import backup from './backup.json';
import calendar from './calendar.json';
import common from './common.json';
import customers from './customers.json';
import documents from './documents.json';
import fgas from './fgas.json';
import jobs from './jobs.json';
import library from './library.json';
import logbook from './logbook.json';
import parts from './parts.json';
import paywall from './paywall.json';
import plans from './plans.json';
import quotes from './quotes.json';
import reminders from './reminders.json';
import scanner from './scanner.json';
import settings from './settings.json';
import spreadsheets from './spreadsheets.json';
import systems from './systems.json';
import today from './today.json';
import tools from './tools.json';
import visits from './visits.json';

export const de = {
  archive,
  backup,
  calendar,
  common,
  customers,
  documents,
  fgas,
  jobs,
  library,
  logbook,
  parts,
  paywall,
  plans,
  quotes,
  reminders,
  scanner,
  settings,
  spreadsheets,
  systems,
  today,
  tools,
  visits,
};
