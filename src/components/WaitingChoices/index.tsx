import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ChoiceGrid, type ChoiceGridProps } from './ChoiceGrid';

/** What the child may do while waiting. */
export function WaitingChoices(gridProps: ChoiceGridProps): ReactNode {
  const { t } = useTranslation();
  const title = t('waiting.choicesTitle');
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title}>
        <ChoiceGrid {...gridProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
