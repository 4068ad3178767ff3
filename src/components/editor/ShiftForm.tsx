import { type ReactElement, useRef, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { StackLayout } from '@/components/layout/StackLayout';
import { PhotoSection } from '@/components/photos/PhotoSection';
import { NoticeSlotProvider } from '@/components/ui/NoticeSlot';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useModalState } from '@/components/ui/useModalState';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { zodResolver } from '@/core/zodResolver';
import { useJob } from '@/features/jobs/application/useJobs';
import { getTerms } from '@/features/jobs/domain/terms';
import {
  parseShiftTime,
  parseShiftValues,
  parseTipAmounts,
} from '@/features/shifts/application/parseShiftForm';
import { saveShift } from '@/features/shifts/application/shiftActions';
import {
  shiftFormSchema,
  type ShiftFormValues,
} from '@/features/shifts/application/shiftFormSchema';
import type { EditorTarget } from '@/features/shifts/application/useEditorTarget';
import { getStartDate } from '@/features/shifts/domain/clockTime';
import { findTimeWarning } from '@/features/shifts/domain/shiftValidation';
import { isTipOutImplausible } from '@/features/shifts/domain/tipOut';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/metrics';

import { ClockedShiftNotice } from './ClockedShiftNotice';
import { DeleteShiftButton } from './DeleteShiftButton';
import { DetailFields } from './DetailFields';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { JobRoleSection } from './JobRoleSection';
import { TimeSection } from './TimeSection';
import { TipOutCheckModal } from './TipOutCheckModal';
import { TipPoolRow } from './TipPoolRow';
import { TipsSection } from './TipsSection';
import { UnsavedShiftGuard } from './UnsavedShiftGuard';
import { useSavedShiftToast } from './useSavedShiftToast';

/** Keeps the end of the previous section in view, to show that the form continues above. */
const SCROLL_MARGIN = 130;

/** Tips come first, unless the keyboard would cover a warning about the times. */
function getInitialSection(
  { params, initialValues }: EditorTarget,
  nowMs: number,
): 'tips' | 'time' | undefined {
  const needsTips = params.mode === 'edit' ? params.focusTips : params.mode === 'add';
  if (!needsTips) return undefined;
  return findTimeWarning(parseShiftTime(initialValues), nowMs) ? 'time' : 'tips';
}

/** Each section subscribes to its own values, so that a keystroke does not render the whole form. */
export function ShiftForm({ target }: { target: EditorTarget }): ReactElement {
  const { shiftId, savedShift } = target;
  const { t } = useTranslation();
  const services = useServices();
  const showSavedToast = useSavedShiftToast();
  const { runSave, isSaving } = useSave();
  const [isFinished, setIsFinished] = useState(false);
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const [initialSection] = useState(() => getInitialSection(target, services.clock.getNowMs()));
  const tipOutModal = useModalState();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const timeSectionOffsetRef = useRef<number>(undefined);
  const form = useForm<ShiftFormValues, unknown, object>({
    defaultValues: target.initialValues,
    resolver: zodResolver(shiftFormSchema),
    mode: 'onTouched',
  });
  const job = useJob(useWatch({ control: form.control, name: 'jobId' })) ?? target.initialJob;

  function scrollToTimeSection(): void {
    Keyboard.dismiss();
    const offset = timeSectionOffsetRef.current;
    if (offset !== undefined) scrollRef.current?.scrollTo({ y: offset - SCROLL_MARGIN });
  }

  function handleTimeSectionLayout({ nativeEvent }: LayoutChangeEvent): void {
    const isFirstLayout = timeSectionOffsetRef.current === undefined;
    timeSectionOffsetRef.current = nativeEvent.layout.y;
    if (isFirstLayout && initialSection === 'time') scrollToTimeSection();
  }

  async function saveValues(): Promise<void> {
    const values = form.getValues();
    const error = await saveShift(services, target, parseShiftValues(values));
    Keyboard.dismiss();
    if (error) {
      showToast('error', t(`editor.errors.${error}`));
      scrollToTimeSection();
      return;
    }
    services.playSuccessHaptic();
    showSavedToast(shiftId);
    setIsFinished(true);
  }

  async function confirmOrSave(): Promise<void> {
    const tips = parseTipAmounts(form.getValues());
    if (isTipOutImplausible(tips) && tips.tipOutCents !== savedShift?.tipOutCents)
      tipOutModal.open();
    else await saveValues();
  }

  function handleSave(): void {
    if (!isFinished) void runSave(form.handleSubmit(confirmOrSave));
  }

  function saveAnyway(): void {
    tipOutModal.close();
    void runSave(saveValues);
  }

  return (
    <FormProvider {...form}>
      <StackLayout
        scrollRef={scrollRef}
        header={<EditorHeader job={job} savedShift={savedShift} />}
        footer={
          <EditorFooter
            currency={job.currency}
            isBusy={isSaving || isAddingPhotos}
            onSave={handleSave}
          />
        }
      >
        <NoticeSlotProvider>
          {savedShift && (
            <ClockedShiftNotice
              shift={savedShift}
              onShowTimes={scrollToTimeSection}
              onDeleted={() => setIsFinished(true)}
            />
          )}
          <TipsSection
            job={job}
            autoFocus={
              initialSection === 'tips' &&
              getTerms(job, getStartDate(target.initialValues.clockTime)).tipped
            }
          />
          <JobRoleSection job={job} target={target} />
          <View style={styles.section} onLayout={handleTimeSectionLayout}>
            <TimeSection job={job} target={target} />
          </View>
          <SectionLabel title={t('editor.sections.more')} />
          <TipPoolRow job={job} />
          <PhotoSection target={target} isBusy={isAddingPhotos} onBusyChange={setIsAddingPhotos} />
          <DetailFields key={job.id} job={job} />
          {savedShift && (
            <DeleteShiftButton shiftId={shiftId} onDeleted={() => setIsFinished(true)} />
          )}
        </NoticeSlotProvider>
      </StackLayout>
      {tipOutModal.isOpen && (
        <TipOutCheckModal
          currency={job.currency}
          onConfirm={saveAnyway}
          onCancel={tipOutModal.close}
        />
      )}
      <UnsavedShiftGuard target={target} isFinished={isFinished} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.gap } });
