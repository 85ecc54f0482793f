import { create } from 'zustand';
import type { BoardType } from '../domain/types';

interface NewBoardForm {
  type: BoardType | null;
  name: string;
  hasStockItems: boolean;
}

const BLANK_FORM: NewBoardForm = { type: null, name: '', hasStockItems: false };

/** Outlives the New Board screen, which is unmounted while the app is locked. */
export const useNewBoardStore = create<NewBoardForm>(() => BLANK_FORM);

export function resetNewBoardForm(): void {
  useNewBoardStore.setState(BLANK_FORM);
}
