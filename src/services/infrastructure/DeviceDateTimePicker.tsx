import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  type ReactElement,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { CoverContext } from '@/components/ui/CoverHost';
import { useLocale } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { type LocalTime, MINUTES_PER_DAY } from '@/utils/localTime';
import { getZonedInstant, getZonedTime } from '@/utils/timeZone';

import type { DateTimePickerProps } from '../services.types';
import { useServices } from '../ServicesContext';

/** UTC has no clock changes, so the native picker cannot alter a wall-clock value in it. */
const WALL_CLOCK_ZONE = 'UTC';

/**
 * A calendar works in the phone's zone. With another `timeZoneName`, Android misreads `minimumDate`
 * and `maximumDate`, and iOS can crash on a minimum on the 1st (datetimepicker#1028).
 */
function usePickerZone(mode: DateTimePickerProps['mode']): string {
  const { clock } = useServices();
  return mode === 'date' ? clock.getTimeZone() : WALL_CLOCK_ZONE;
}

function toPickerDate(localTime: LocalTime, timeZone: string): Date {
  return new Date(getZonedInstant(localTime, timeZone));
}

function fromPickerDate(
  date: Date,
  timeZone: string,
  { mode, value }: DateTimePickerProps,
): LocalTime {
  const picked = getZonedTime(date.getTime(), timeZone);
  return mode === 'date'
    ? { ...value, date: picked.date }
    : { ...value, minuteOfDay: picked.minuteOfDay };
}

interface SharedOptions {
  mode: DateTimePickerProps['mode'];
  /** Undefined selects the phone's zone. */
  timeZoneName: string | undefined;
  minimumDate?: Date;
  maximumDate?: Date;
}

function getSharedOptions(
  { mode, minimumDate, maximumDate }: DateTimePickerProps,
  timeZone: string,
): SharedOptions {
  return {
    mode,
    timeZoneName: mode === 'date' ? undefined : timeZone,
    minimumDate: minimumDate
      ? toPickerDate({ date: minimumDate, minuteOfDay: 0 }, timeZone)
      : undefined,
    maximumDate: maximumDate
      ? toPickerDate({ date: maximumDate, minuteOfDay: MINUTES_PER_DAY - 1 }, timeZone)
      : undefined,
  };
}

function AndroidPickerDialog(props: DateTimePickerProps): null {
  const { deviceLocale } = useLocale();
  const { lifecycle } = useServices();
  const isCovered = useContext(CoverContext) !== null;
  const appStatus = useSyncExternalStore(lifecycle.subscribe, lifecycle.getStatus);
  // The dialog has its own window, which the app lock cannot cover. A dismissal in the background
  // fails to remove the dialog's fragment, and no later picker would open.
  const shouldDismiss = isCovered && appStatus === 'active';
  const { mode } = props;
  const timeZone = usePickerZone(mode);
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getSharedOptions(props, timeZone),
      value: toPickerDate(props.value, timeZone),
      is24Hour: deviceLocale.uses24HourClock,
      onValueChange: (_event, date) => props.onConfirm(fromPickerDate(date, timeZone, props)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    });
  });
  useEffect(() => {
    if (shouldDismiss) return undefined;
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [shouldDismiss, mode]);
  return null;
}

function IosPickerSheet(props: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const timeZone = usePickerZone(props.mode);
  const [date, setDate] = useState(() => toPickerDate(props.value, timeZone));
  return (
    <BottomSheet
      title={props.title}
      onClose={props.onCancel}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => props.onConfirm(fromPickerDate(date, timeZone, props))}
        />
      }
    >
      <NativePicker
        {...getSharedOptions(props, timeZone)}
        value={date}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={scheme}
        accentColor={colors.accentText}
        style={styles.picker}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
    </BottomSheet>
  );
}

export const DeviceDateTimePicker =
  Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
