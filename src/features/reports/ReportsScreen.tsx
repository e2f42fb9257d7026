import FlagIcon from '@material-symbols/svg-400/rounded/flag.svg';
import LockIcon from '@material-symbols/svg-400/rounded/lock.svg';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isLongRangeLevel } from '@/domain/report-period';
import { AdBanner } from '@/shared/premium/AdBanner';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { AppBar } from '@/shared/ui/AppBar';
import { EmptyState } from '@/shared/ui/EmptyState';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { ReportContent } from './ReportContent';
import { ReportControls } from './ReportControls';
import { useReportSelection } from './use-report-selection';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasAccess, requireAccess } = useFeatureAccess('longRangeReports');
  const [selection, setSelection] = useReportSelection();
  // A tap first renders only the controls.
  const deferredSelection = useDeferredValue(selection);

  return (
    <Screen>
      <AppBar
        title={t('common.tabs.Reports')}
        trailing={<IconButton icon={FlagIcon} label={t('goals.title')} onPress={() => navigation.navigate('Goals')} />}
      />
      <ReportControls selection={selection} onSelect={setSelection} />
      {isLongRangeLevel(deferredSelection.level) && !hasAccess ? (
        <ScreenScrollView>
          <EmptyState
            icon={LockIcon}
            title={t('reports.locked.title')}
            message={t('reports.locked.message')}
            action={{ label: t('reports.locked.action'), onPress: () => requireAccess(() => setSelection(selection)) }}
          />
        </ScreenScrollView>
      ) : (
        <ReportContent selection={deferredSelection} onSelect={setSelection} />
      )}
      <AdBanner />
    </Screen>
  );
}
