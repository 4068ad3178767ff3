import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateTimeFields';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { describeSetting, getSettingLabel } from '@/features/jobForm/application/settingText';
import { useJobField, useSavedJob } from '@/features/jobForm/application/useJobForm';
import { listChangedSettings } from '@/features/jobForm/domain/settingChanges';
import { useFormatter } from '@/i18n/LocaleProvider';
import { addDays } from '@/utils/calendarDate';

import { GroupHeader } from './GroupHeader';

/** Lists what each dated change replaced. The user can move its date or remove it. */
export function EarlierSettingsSection(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const savedJob = useSavedJob();
  const { value: rows = [], onChange } = useJobField('earlierSettings');
  if (!savedJob) return null;

  return (
    <>
      <AppText variant="detail" color="textMuted">
        {t('jobs.earlierSettings.hint')}
      </AppText>
      {rows.map((row, index) => {
        const previousRow = rows[index - 1];
        const nextRow = rows[index + 1];
        const context = { t, formatter, currency: savedJob.currency, date: row.endDate };
        const title = t('jobs.earlierSettings.until', {
          date: formatter.formatDate(row.endDate, 'monthDayYear'),
        });
        return (
          <Fragment key={index}>
            <GroupHeader
              title={title}
              removeAction={{
                label: t('jobs.remove', { name: title }),
                onPress: () => onChange(rows.filter((otherRow) => otherRow !== row)),
              }}
            />
            {listChangedSettings(row, nextRow ?? savedJob).map((name) => (
              <ListRow
                key={name}
                variant="plain"
                title={getSettingLabel(name, t)}
                detail={describeSetting(name, row, context) ?? t('jobs.no')}
              />
            ))}
            <DateField
              label={t('jobs.earlierSettings.lastDay')}
              value={row.endDate}
              minimumDate={previousRow && addDays(previousRow.endDate, 1)}
              maximumDate={nextRow && addDays(nextRow.endDate, -1)}
              onChange={(endDate) =>
                onChange(
                  rows.map((otherRow) => (otherRow === row ? { ...row, endDate } : otherRow)),
                )
              }
            />
          </Fragment>
        );
      })}
    </>
  );
}
