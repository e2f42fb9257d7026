import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Template } from '@/domain/template';
import { SPACING } from '@/shared/theme/tokens';
import { Card } from '@/shared/ui/Card';
import { Icon, type IconSource } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';
import { DayOverview } from './DayOverview';

type TemplateCardProps = { template: Template; trailingIcon: IconSource; onPress: () => void };

export function TemplateCard({ template, trailingIcon, onPress }: TemplateCardProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <DayOverview title={template.name} blocks={template.blocks} todoCount={template.defaultTodos.length} />
        <Icon source={trailingIcon} size={20} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.md },
});
