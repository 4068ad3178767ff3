import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeField } from '@/components/forms/DateTimeFields';
import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  createClockTime,
  getMinuteOfDay,
  getShiftLocalTime,
} from '@/features/shifts/domain/clockTime';
import {
  listPunchInstants,
  setEndTime,
  setStartTime,
} from '@/features/shifts/domain/clockTimeEdits';
import type { ClockTime, PunchKey } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { getUtcOffsetMinutes } from '@/utils/timeZone';

const PUNCH_SETTERS = { startMs: setStartTime, endMs: setEndTime };

export interface ClockTimeProps {
  time: ClockTime;
  onChange: (time: ClockTime) => void;
}

interface PunchFieldsProps extends ClockTimeProps {
  /** Otherwise a small correction of the start may cross midnight. */
  keepsDate: boolean;
}

interface PunchProps extends PunchFieldsProps {
  punchKey: PunchKey;
}

function PunchField({ time, punchKey, keepsDate, onChange }: PunchProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { date, minuteOfDay } = getShiftLocalTime(time, time[punchKey]);
  return (
    <TimeField
      label={`${t(`editor.punches.${punchKey}.label`)} · ${formatDate(date, 'monthDay')}`}
      accessibilityLabel={t(`editor.punches.${punchKey}.accessibilityLabel`)}
      value={minuteOfDay}
      onChange={(pickedMinute) => onChange(PUNCH_SETTERS[punchKey](time, pickedMinute, keepsDate))}
    />
  );
}

/** Chooses between the two instants of a time in the hour that repeats when clocks go back. */
function RepeatedTimeSwitch({ time, punchKey, onChange }: PunchProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [firstMs, secondMs] = listPunchInstants(time, punchKey);
  if (secondMs === undefined) return null;
  return (
    <SwitchRow
      title={t(`editor.punches.${punchKey}.afterClockChange`)}
      detail={t('editor.repeatedTime', { time: formatTime(getMinuteOfDay(time, time[punchKey])) })}
      value={time[punchKey] >= secondMs}
      onChange={(isSecond) =>
        onChange(createClockTime({ ...time, [punchKey]: isSecond ? secondMs : firstMs }))
      }
    />
  );
}

export function PunchFields(props: PunchFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { startMs, startOffsetMinutes } = props.time;
  const isInOtherZone = getUtcOffsetMinutes(startMs, clock.getTimeZone()) !== startOffsetMinutes;
  return (
    <>
      <Columns>
        <PunchField {...props} punchKey="startMs" />
        <PunchField {...props} punchKey="endMs" />
      </Columns>
      <RepeatedTimeSwitch {...props} punchKey="startMs" />
      <RepeatedTimeSwitch {...props} punchKey="endMs" />
      {isInOtherZone && (
        <AppText variant="detail" color="textMuted">
          {t('editor.otherTimeZone')}
        </AppText>
      )}
    </>
  );
}
