import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useRef, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { StackScreen } from '@/components/layout/StackScreen';
import { PhotoSection } from '@/components/photos/PhotoSection';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useServices } from '@/core/ServicesContext';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { useJob } from '@/features/jobs/application/useJobs';
import { parseShiftValues } from '@/features/shifts/application/parseShiftForm';
import { saveShift } from '@/features/shifts/application/shiftActions';
import {
  shiftFormSchema,
  type ShiftFormValues,
} from '@/features/shifts/application/shiftFormSchema';
import type { EditorTarget } from '@/features/shifts/application/useEditorTarget';
import { SPACING } from '@/theme/metrics';

import { DeleteShiftButton } from './DeleteShiftButton';
import { DetailFields } from './DetailFields';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { JobSection } from './JobSection';
import { TimeSection } from './TimeSection';
import { TipPoolRow } from './TipPoolRow';
import { TipsSection } from './TipsSection';
import { UnsavedShiftGuard } from './UnsavedShiftGuard';

/** Each section subscribes to its own values, so that a keystroke does not render the whole form. */
export function ShiftForm({ target }: { target: EditorTarget }): ReactElement {
  const { params, shiftId, savedShift } = target;
  const { t } = useTranslation();
  const services = useServices();
  const { runSave, isSaving } = useSave();
  const [isFinished, setIsFinished] = useState(false);
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const timeSectionOffsetRef = useRef(0);
  const form = useForm<ShiftFormValues>({
    defaultValues: target.initialValues,
    resolver: zodResolver(shiftFormSchema, undefined, { raw: true }),
    mode: 'onTouched',
  });
  const job = useJob(useWatch({ control: form.control, name: 'jobId' })) ?? target.initialJob;
  const focusesTips = params.mode === 'edit' ? params.focusTips === true : params.mode === 'add';

  async function saveValues(values: ShiftFormValues): Promise<void> {
    const error = await saveShift(services, target, parseShiftValues(values));
    Keyboard.dismiss();
    if (error) {
      showToast('error', t(`editor.errors.${error}`));
      scrollRef.current?.scrollTo({ y: timeSectionOffsetRef.current });
      return;
    }
    services.playSuccessHaptic();
    showToast('success', t('editor.saved'));
    setIsFinished(true);
  }

  function handleSave(): void {
    if (!isFinished) void runSave(form.handleSubmit(saveValues));
  }

  return (
    <FormProvider {...form}>
      <StackScreen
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
        <TipsSection job={job} autoFocus={focusesTips && job.tipped} />
        <JobSection job={job} target={target} />
        <View
          style={styles.section}
          onLayout={({ nativeEvent }) => {
            timeSectionOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          <TimeSection job={job} shiftId={shiftId} />
        </View>
        <SectionLabel title={t('editor.sections.more')} />
        <TipPoolRow job={job} />
        <PhotoSection target={target} isBusy={isAddingPhotos} onBusyChange={setIsAddingPhotos} />
        <DetailFields job={job} />
        {savedShift && (
          <DeleteShiftButton shiftId={shiftId} onDeleted={() => setIsFinished(true)} />
        )}
      </StackScreen>
      <UnsavedShiftGuard target={target} isFinished={isFinished} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.gap } });
