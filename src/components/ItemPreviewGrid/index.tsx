import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemOptions } from '../../domain/types';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Grid } from '../Grid';
import { Picture } from '../Picture';

interface ItemPreviewGridProps {
  items: readonly ItemOptions[];
  columnCount: number;
  pictureSize: number;
}

/** A board's cards, read-only. Size levels are not cards, so they are left out. */
export function ItemPreviewGrid({
  items,
  columnCount,
  pictureSize,
}: ItemPreviewGridProps): ReactNode {
  return (
    <Grid columnCount={columnCount}>
      {items
        .filter(item => item.role !== 'size')
        .map((item, index) => (
          <View key={index} style={styles.item}>
            <Picture imageId={item.imageId} size={pictureSize} tile="always" />
            <AppText
              variant="captionStrong"
              align="center"
              style={styles.label}
            >
              {item.label}
            </AppText>
          </View>
        ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: spacing.xs },
  label: { alignSelf: 'stretch' },
});
