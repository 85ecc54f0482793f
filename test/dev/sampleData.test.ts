import { createSampleBoards } from '../../dev/sampleData';
import { BOARD_TYPES } from '../../src/domain/types';
import { openTestServices } from '../support/testServices';

test('the sample boards cover every board type', async () => {
  const { services, profileId } = await openTestServices();

  await createSampleBoards(services, profileId, Date.now());

  const boards = await services.boards.listBoards(profileId);
  expect(boards.map(({ type }) => type)).toEqual(BOARD_TYPES);
});
