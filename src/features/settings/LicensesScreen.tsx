import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { Divider } from '@/shared/ui/Divider';
import { ListRow } from '@/shared/ui/ListRow';
import { Screen } from '@/shared/ui/Screen';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import NOTICES from './licenses.generated.json';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openNotice, setOpenNotice] = useState<(typeof NOTICES)[number] | null>(null);

  return (
    <Screen>
      <AppBar title={t('settings.about.licensesTitle')} leading={<BackButton />} />
      <FlatList
        data={NOTICES}
        keyExtractor={({ name }) => name}
        initialNumToRender={16}
        ListHeaderComponent={
          <Text variant="caption" color="textSecondary" style={styles.introduction}>
            {t('settings.about.licensesIntroduction')}
          </Text>
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.license} onPress={() => setOpenNotice(item)} />
        )}
      />
      {openNotice && (
        <Sheet title={openNotice.name} closeLabel={t('common.close')} onClose={() => setOpenNotice(null)}>
          {/* Focusable, so that a hardware keyboard can scroll the text. */}
          <View tabIndex={0}>
            <Text variant="caption" selectable>
              {openNotice.paragraphs.join('\n\n')}
            </Text>
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
