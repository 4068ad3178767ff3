import activity from './pt/activity.json';
import backup from './pt/backup.json';
import billing from './pt/billing.json';
import causes from './pt/causes.json';
import common from './pt/common.json';
import editor from './pt/editor.json';
import goals from './pt/goals.json';
import history from './pt/history.json';
import importer from './pt/importer.json';
import jobs from './pt/jobs.json';
import lock from './pt/lock.json';
import onboarding from './pt/onboarding.json';
import pay from './pt/pay.json';
import paycheck from './pt/paycheck.json';
import payItems from './pt/payItems.json';
import pdf from './pt/pdf.json';
import photos from './pt/photos.json';
import questions from './pt/questions.json';
import regions from './pt/regions.json';
import reminders from './pt/reminders.json';
import reports from './pt/reports.json';
import settings from './pt/settings.json';
import shifts from './pt/shifts.json';
import stats from './pt/stats.json';
import storage from './pt/storage.json';
import stubs from './pt/stubs.json';
import today from './pt/today.json';

export const pt = {
  activity,
  backup,
  billing,
  causes,
  common,
  payItems,
  pdf,
  editor,
  goals,
  history,
  importer,
  jobs,
  lock,
  onboarding,
  pay,
  paycheck,
  photos,
  questions,
  regions,
  reminders,
  reports,
  settings,
  shifts,
  stats,
  storage,
  stubs,
  today,
};
