import { fireEvent, screen } from '@testing-library/react-native';
import { getStarterTemplate } from '../../src/assets/readyMadeBoards';
import type { BoardTemplate } from '../../src/domain/boardTemplate';
import type { BoardType } from '../../src/domain/types';
import { renderWithBoards } from './boards';
import { buildSchedule } from './boardTemplates';
import type { TestApp } from './renderApp';
import { settle } from './settle';
import { pressButton, typeText } from './userActions';

/** Longer than the delay before a draft is stored. */
export const AUTOSAVE_MS = 500;

/** A board named "Morning" with the stock items of its type. */
export function buildStarterBoard(type: BoardType): BoardTemplate {
  const { options, items } = getStarterTemplate(type, true);
  return { options: { ...options, name: 'Morning' }, items };
}

export async function openBoardEditor(name = 'Morning'): Promise<void> {
  await pressButton(`Options for ${name}`);
  await pressButton('Edit');
}

export async function renderBoardEditor(
  template = buildSchedule(),
): Promise<TestApp> {
  const app = await renderWithBoards(template);
  await openBoardEditor(template.options.name);
  return app;
}

export async function startSchedule(name: string): Promise<void> {
  await pressButton('New board');
  await pressButton('Schedule');
  await typeText('Name', name);
  await pressButton('Create board');
}

export async function pressRowAction(
  label: string,
  action: string,
): Promise<void> {
  await pressButton(`Options for ${label}`);
  await pressButton(action);
}

export function getRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Options for / })
    .map(button => button.props.accessibilityLabel.replace('Options for ', ''));
}

/** Reports a drop as the list does. The browser tests perform the gesture itself. */
export async function dropRow(from: number, to: number): Promise<void> {
  const list = screen.UNSAFE_root.find(
    node => node.props.dragHitSlop !== undefined,
  );
  const data = [...list.props.data];
  data.splice(to, 0, ...data.splice(from, 1));
  await settle(() => fireEvent(list, 'dragEnd', { from, to, data }));
}

export function readStoredLabels(
  { phone }: Pick<TestApp, 'phone'>,
  role = 'step',
): unknown[] {
  return phone.database
    .query('SELECT label FROM board_items WHERE role = ? ORDER BY position', [
      role,
    ])
    .map(row => row.label);
}

export function listMediaFiles({ phone }: Pick<TestApp, 'phone'>): string[] {
  return phone.fileStorage.listFiles('/data/media');
}
