import type { ReactNode } from 'react';
import { Grid } from '../Grid';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from '../Sheet';

interface ActionSheetProps {
  title: string;
  /** A `false` entry is left out, which suits `condition && action`. */
  actions: readonly (ListRowProps | false)[];
  columnCount?: number;
  onClose(): void;
}

/** A menu that closes when an action is picked. */
export function ActionSheet({
  title,
  actions,
  columnCount = 1,
  onClose,
}: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Grid columnCount={columnCount} gap={0}>
        {actions.map(
          (action, index) =>
            action && (
              <ListRow
                key={index}
                {...action}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </Grid>
    </Sheet>
  );
}
