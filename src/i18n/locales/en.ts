import activity from './en/activity.json';
import backup from './en/backup.json';
import billing from './en/billing.json';
import causes from './en/causes.json';
import common from './en/common.json';
import editor from './en/editor.json';
import goals from './en/goals.json';
import history from './en/history.json';
import importer from './en/importer.json';
import jobs from './en/jobs.json';
import lock from './en/lock.json';
import onboarding from './en/onboarding.json';
import pay from './en/pay.json';
import paycheck from './en/paycheck.json';
import payItems from './en/payItems.json';
import pdf from './en/pdf.json';
import photos from './en/photos.json';
import questions from './en/questions.json';
import regions from './en/regions.json';
import reminders from './en/reminders.json';
import reports from './en/reports.json';
import settings from './en/settings.json';
import shifts from './en/shifts.json';
import stats from './en/stats.json';
import storage from './en/storage.json';
import stubs from './en/stubs.json';
import today from './en/today.json';

export const en = {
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
