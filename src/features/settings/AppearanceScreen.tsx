import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SampleDayChart } from '@/shared/appearance/SampleDayChart';
import { SPACING } from '@/shared/theme/tokens';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';

const CHART_HEIGHT_RATIO = 0.39;

/** A settings page whose choices show at once in the sample day above them. */
export function AppearanceScreen({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const frame = useSafeAreaFrame();
  return (
    <Screen>
      <AppBar title={title} leading={<BackButton />} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <SampleDayChart size={Math.min(frame.width, frame.height * CHART_HEIGHT_RATIO)} />
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
});
