import type { ReactNode } from 'react';
import { AppBar } from '../AppBar';
import { LibraryGrid } from '../LibraryGrid';
import { Overlay } from '../Overlay';
import { Screen } from '../Screen';

interface StockPickerProps {
  title: string;
  onPick(stockKey: string): void;
  onClose(): void;
}

/** Picks one stock item, for its picture or its clip. */
export function StockPicker({
  title,
  onPick,
  onClose,
}: StockPickerProps): ReactNode {
  return (
    <Overlay onClose={onClose}>
      <Screen header={<AppBar title={title} onBack={onClose} />}>
        <LibraryGrid
          isStockOnly
          onPress={entry => {
            onClose();
            onPick(entry.id);
          }}
        />
      </Screen>
    </Overlay>
  );
}
