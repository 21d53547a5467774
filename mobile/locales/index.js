import account from './en/account.js';
import admin from './en/admin.js';
import common from './en/common.js';
import history from './en/history.js';
import kiosk from './en/kiosk.js';
import questions from './en/questions.js';
import reports from './en/reports.js';
import scan from './en/scan.js';
import services from './en/services.js';
import settings from './en/settings.js';
import useCases from './en/useCases.js';

/** The phone's own words, by area. Those that the console shares are in client/labels.js. */
export const strings = {
  account,
  admin,
  common,
  history,
  kiosk,
  questions,
  reports,
  scan,
  services,
  settings,
  useCases,
};
