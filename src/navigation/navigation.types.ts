import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaidFeature } from '@/features/billing/domain/tierPolicy';
import type { JobSection } from '@/features/jobForm/application/jobSections';
import type { PayItemOrigin } from '@/features/payItems/application/payItemForm';
import type { ShiftListParams } from '@/features/shiftList/application/useShiftFilters';
import type { ShiftEditorParams } from '@/features/shifts/application/shiftEditor.types';
import type { PeriodKind } from '@/features/stats/domain/stats.types';
import type { CalendarDate } from '@/utils/calendarDate';

export type TabParamList = {
  Today: undefined;
  /** Resets any filter that would hide the saved shift or pay item. */
  Shifts: ShiftListParams | undefined;
  /** Opens the pay period of `jobId` that contains `date`, or the exact dates of `stubId`. */
  Pay: { jobId?: string; date?: CalendarDate; stubId?: string } | undefined;
  /** `selectionKey` is that of a `JobSelection`, and `date` is any day of the period. */
  Stats: { periodKind?: PeriodKind; selectionKey?: string; date?: CalendarDate } | undefined;
};

export type OnboardingParamList = {
  Welcome: undefined;
  FirstJob: undefined;
  PaySchedule: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingParamList> = NativeStackScreenProps<
  OnboardingParamList,
  Name
>;

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ShiftEditor: ShiftEditorParams;
  PayItemEditor: { payItemId: string } | PayItemOrigin;
  Jobs: undefined;
  /** Without `jobId`, the form adds a job. With `changeDate`, it shows the job as of that date. */
  JobForm: { jobId?: string; changeDate?: CalendarDate; openSection?: JobSection };
  JobChanges: { jobId: string };
  StubHistory: { jobId: string };
  Goals: { currency: string } | undefined;
  /** `claimJobId` puts that job's claim pack first. */
  Reports: { claimJobId: string } | undefined;
  Import: undefined;
  Settings: undefined;
  Reminders: undefined;
  Backup: undefined;
  Paywall: { feature?: PaidFeature };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
