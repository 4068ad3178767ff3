import activity from './fr/activity.json';
import backup from './fr/backup.json';
import billing from './fr/billing.json';
import causes from './fr/causes.json';
import common from './fr/common.json';
import editor from './fr/editor.json';
import goals from './fr/goals.json';
import history from './fr/history.json';
import importer from './fr/importer.json';
import jobs from './fr/jobs.json';
import lock from './fr/lock.json';
import onboarding from './fr/onboarding.json';
import pay from './fr/pay.json';
import paycheck from './fr/paycheck.json';
import payItems from './fr/payItems.json';
import pdf from './fr/pdf.json';
import photos from './fr/photos.json';
import questions from './fr/questions.json';
import regions from './fr/regions.json';
import reminders from './fr/reminders.json';
import reports from './fr/reports.json';
import settings from './fr/settings.json';
import shifts from './fr/shifts.json';
import stats from './fr/stats.json';
import storage from './fr/storage.json';
import stubs from './fr/stubs.json';
import today from './fr/today.json';

export const fr = {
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
