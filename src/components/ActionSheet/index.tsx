import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from '../Sheet';

interface ActionSheetProps {
  title: string;
  /** A `false` entry is left out, which suits `condition && action`. */
  actions: readonly (ListRowProps | false)[];
  onClose(): void;
}

/** A menu that closes when an action is picked. */
export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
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
    </Sheet>
  );
}
