import SelectedReportsIcon from '@material-symbols/svg-400/rounded/assignment-fill.svg';
import ReportsIcon from '@material-symbols/svg-400/rounded/assignment.svg';
import TodoIcon from '@material-symbols/svg-400/rounded/checklist.svg';
import DayIcon from '@material-symbols/svg-400/rounded/donut_large.svg';
import MemoIcon from '@material-symbols/svg-400/rounded/edit_note.svg';
import AnalyticsIcon from '@material-symbols/svg-400/rounded/monitoring.svg';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabParamList } from '@/shared/navigation/routes';
import { TAB_BAR_HEIGHT } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useToastClearance } from '@/shared/ui/use-toast-clearance';

const ICONS = { Day: DayIcon, Analytics: AnalyticsIcon, Reports: ReportsIcon, Todo: TodoIcon, Memo: MemoIcon };
const SELECTED_ICONS = { ...ICONS, Reports: SelectedReportsIcon };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useToastClearance(TAB_BAR_HEIGHT);

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.divider, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isSelected) navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <Icon
              source={(isSelected ? SELECTED_ICONS : ICONS)[name]}
              color={isSelected ? 'accent' : 'textSecondary'}
            />
            <Text
              variant={isSelected ? 'micro' : 'microRegular'}
              color={isSelected ? 'text' : 'textSecondary'}
              isCompact
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 1, paddingTop: 4 },
});
