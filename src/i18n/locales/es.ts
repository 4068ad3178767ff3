import activity from './es/activity.json';
import backup from './es/backup.json';
import billing from './es/billing.json';
import causes from './es/causes.json';
import common from './es/common.json';
import editor from './es/editor.json';
import goals from './es/goals.json';
import history from './es/history.json';
import importer from './es/importer.json';
import jobs from './es/jobs.json';
import lock from './es/lock.json';
import onboarding from './es/onboarding.json';
import pay from './es/pay.json';
import paycheck from './es/paycheck.json';
import payItems from './es/payItems.json';
import pdf from './es/pdf.json';
import photos from './es/photos.json';
import questions from './es/questions.json';
import regions from './es/regions.json';
import reminders from './es/reminders.json';
import reports from './es/reports.json';
import settings from './es/settings.json';
import shifts from './es/shifts.json';
import stats from './es/stats.json';
import storage from './es/storage.json';
import stubs from './es/stubs.json';
import today from './es/today.json';

export const es = {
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
