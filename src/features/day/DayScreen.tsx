import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '@/shared/ui/FloatingAddButton';
import { Screen } from '@/shared/ui/Screen';
import { useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { DayAppBar } from './DayAppBar';
import { DayDetails } from './DayDetails';
import { DaySummary } from './DaySummary';
import { DonutPager } from './DonutPager';
import { useBlockEditor } from './use-block-editor';
import { useDateSwipe } from './use-date-swipe';
import { WeekStrip } from './WeekStrip';

export function DayScreen(): ReactElement {
  const { t } = useTranslation();
  const date = useStore(useStores().dayStore, (state) => state.selectedDate);
  const { gesture, pageIndex, position } = useDateSwipe(date);
  const { addBlock } = useBlockEditor(date);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  // Resets the scroll offset when `today` changes, so that the donut is in view.
  const today = useToday();
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [today]);

  return (
    <Screen>
      <DayAppBar date={date} />
      <WeekStrip date={date} />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.scrollContent}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View style={styles.content}>
            <DonutPager date={date} pageIndex={pageIndex} position={position} />
            <DaySummary date={date} />
            <DayDetails date={date} />
          </View>
        </GestureDetector>
      </ScrollView>
      <FloatingAddButton label={t('day.addBlock')} onPress={addBlock} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
