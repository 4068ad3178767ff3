import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AddTipModal } from '@/components/today/AddTipModal';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import { useJob } from '@/features/jobs/application/useJobs';
import { getTerms } from '@/features/jobs/domain/terms';
import { useToday } from '@/services/useClockValue';
import { useRecords } from '@/services/useRecords';
import { FLOATING_SHADOW, RADII, TAB_BAR } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import type { TabParamList } from './navigation.types';
import { TabButton } from './TabButton';
import { ShownJobIdsContext } from './useShownJob';

/** A 60 px button inside a 4 px ring. */
const ADD_BUTTON_SIZE = 68;

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPayAllowed = useIsFeatureAllowed('pay');
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const shownJobIds = useContext(ShownJobIdsContext);
  const runningShift = useRecords((records) => records.runningShift);
  const runningJob = useJob(runningShift?.jobId);
  const today = useToday();
  const offersTip = runningJob !== undefined && getTerms(runningJob, today).tipped;
  // Holding the id keeps a sheet that a lock-screen End removed from returning with the next shift.
  const [tipModalShiftId, setTipModalShiftId] = useState<string>();
  const activeTabName = state.routes[state.index]?.name ?? 'Today';

  function addShift(): void {
    setTipModalShiftId(undefined);
    navigation.navigate('ShiftEditor', { mode: 'add', jobId: shownJobIds?.get(activeTabName) });
  }

  /** A tab keeps its params while the user is away. Pressing it again returns to today. */
  function openTab(name: keyof TabParamList): void {
    if (name !== activeTabName) navigation.navigate(name, undefined, { merge: true });
    else if (name === 'Stats') navigation.navigate(name, { date: undefined }, { merge: true });
    else navigation.navigate(name);
  }

  function renderTab(name: keyof TabParamList): ReactElement {
    const isActive = activeTabName === name;
    return (
      <TabButton
        name={name}
        isActive={isActive}
        isLocked={name === 'Pay' && !isPayAllowed}
        onPress={() => openTab(name)}
      />
    );
  }

  const bar = (
    <View
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, TAB_BAR.bottomMargin) }]}
    >
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.45]}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        {renderTab('Today')}
        {renderTab('Shifts')}
        <View style={styles.addButtonSpace} />
        {renderTab('Pay')}
        {renderTab('Stats')}
      </View>
      <Touchable
        label={t(offersTip ? 'shifts.addTipOrShift' : 'common.addShift')}
        onPress={offersTip ? () => setTipModalShiftId(runningShift?.id) : addShift}
        style={[
          styles.addButton,
          { backgroundColor: colors.accent, borderColor: colors.background },
        ]}
      >
        <Icon name="add" size={30} color="onAccent" />
      </Touchable>
    </View>
  );

  return (
    <>
      {!isKeyboardVisible && bar}
      {runningShift && runningShift.id === tipModalShiftId && (
        <AddTipModal shift={runningShift} onClose={() => setTipModalShiftId(undefined)}>
          <Button variant="text" label={t('shifts.addPastShift')} onPress={addShift} />
        </AddTipModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: TAB_BAR.addButtonRise,
    pointerEvents: 'box-none',
  },
  scrim: { pointerEvents: 'none' },
  bar: {
    marginHorizontal: TAB_BAR.sideMargin,
    height: TAB_BAR.height,
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: 22,
    boxShadow: FLOATING_SHADOW,
  },
  addButtonSpace: { width: ADD_BUTTON_SIZE },
  addButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADII.pill,
  },
});
