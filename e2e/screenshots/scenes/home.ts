import type { Page } from 'playwright-core';
import { pressControls } from '../../support/controls';
import {
  controlPhone,
  loadSampleBoards,
  seedPreview,
} from '../../support/previewPage';
import type { Scene } from '../../support/scenes';

async function seedFamily(page: Page): Promise<void> {
  await seedPreview(
    page,
    async ({
      services,
      profileId,
      createSampleBoards,
      createSampleChild,
      getReadyMadeBoards,
    }) => {
      await createSampleBoards();
      for (const template of getReadyMadeBoards().slice(1, 9)) {
        await services.boards.createBoard(profileId, template);
      }
      await createSampleChild();
    },
  );
}

/** A scene that starts on the Home of a family with two children. */
function createFamilyScene(
  name: string,
  ...buttonNames: (string | RegExp)[]
): Scene {
  return {
    name,
    async prepare(page) {
      await seedFamily(page);
      await pressControls(page, ...buttonNames);
    },
  };
}

const BOARD_MENU = 'Options for Morning routine';
const CHILD_SWITCHER = /^Switch child/;

export const scenes: Scene[] = [
  { name: 'home-empty', prepare: async () => undefined },
  { name: 'home-empty-locked', prepare: page => pressControls(page, 'Lock') },
  {
    name: 'home-boards',
    async prepare(page) {
      await loadSampleBoards(page);
    },
  },
  createFamilyScene('home-two-children'),
  createFamilyScene('home-locked', 'Lock'),
  createFamilyScene('home-board-menu', BOARD_MENU),
  createFamilyScene('home-delete-board', BOARD_MENU, 'Delete'),
  createFamilyScene('home-copy-board', BOARD_MENU, 'Copy to other children'),
  createFamilyScene('home-reorder', BOARD_MENU, 'Reorder boards'),
  createFamilyScene('children-switcher', CHILD_SWITCHER),
  createFamilyScene('children-list', CHILD_SWITCHER, 'Manage children'),
  createFamilyScene(
    'children-editor',
    CHILD_SWITCHER,
    'Manage children',
    'Sam',
  ),
  createFamilyScene(
    'children-delete',
    CHILD_SWITCHER,
    'Manage children',
    'Sam',
    'Delete this child',
  ),
  {
    name: 'children-only-child',
    prepare: page => pressControls(page, 'Settings', 'Children'),
  },
  {
    name: 'children-name-missing',
    prepare: page =>
      pressControls(page, 'Settings', 'Children', 'Add a child', 'Save'),
  },
  {
    name: 'children-camera-denied',
    async prepare(page) {
      await controlPhone(page, phone => phone.permissions.deny('camera'));
      await pressControls(page, 'Settings', 'Comfort', 'Camera');
    },
  },
  {
    name: 'children-longest-names',
    async prepare(page) {
      await seedPreview(page, async ({ services }) => {
        const avatarsByName = {
          'Alexandria Catherine': 'owl',
          ['W'.repeat(20)]: 'frog',
          Jo: 'panda',
          Mateo: 'lion',
        };
        for (const [name, avatar] of Object.entries(avatarsByName)) {
          await services.profiles.saveProfile(null, {
            name,
            imageId: `stock:image:avatar_${avatar}`,
            isVoiceEnabled: true,
            isMotionReduced: false,
            isCountdownVisible: true,
          });
        }
      });
      await pressControls(page, 'Settings', 'Children');
    },
  },
  {
    name: 'home-longest-names',
    async prepare(page) {
      await seedPreview(
        page,
        async ({ services, profileId, getReadyMadeBoards }) => {
          const names = [
            'Getting ready for swimming on Wednesdays',
            'W'.repeat(40),
            'Bed',
          ];
          for (const [index, name] of names.entries()) {
            const { options, items } = getReadyMadeBoards()[index]!;
            await services.boards.createBoard(profileId, {
              options: { ...options, name },
              items,
            });
          }
        },
      );
    },
  },
  {
    name: 'home-storage-full',
    async prepare(page) {
      await loadSampleBoards(page);
      await controlPhone(page, phone => phone.setStorageFull(true));
      await pressControls(page, BOARD_MENU, 'Duplicate');
    },
  },
];
