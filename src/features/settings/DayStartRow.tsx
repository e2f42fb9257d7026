import LockIcon from '@material-symbols/svg-400/rounded/lock.svg';
import SunriseIcon from '@material-symbols/svg-400/rounded/wb_twilight.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_DAY_START_HOUR } from '@/domain/day-start';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { useDayStartHour } from '@/stores/hooks';
import { DayStartSheet } from './DayStartSheet';

/** Opens without premium while a custom day start is set, because resetting it is free. */
export function DayStartRow(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { hasAccess, requireAccess } = useFeatureAccess('dayStart');
  const isLocked = useDayStartHour() === DEFAULT_DAY_START_HOUR && !hasAccess;
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  const title = t('settings.dayStart.title');

  return (
    <>
      <ListRow
        icon={SunriseIcon}
        title={title}
        value={formatTime(0)}
        aria-label={isLocked ? `${title}, ${formatTime(0)}, ${t('common.premium')}` : undefined}
        trailing={isLocked ? <Icon source={LockIcon} size={20} color="textSecondary" /> : undefined}
        onPress={isLocked ? () => requireAccess(openSheet) : openSheet}
      />
      {isOpen && <DayStartSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
