import fc from 'fast-check';
import { getThumbnailId } from '../../src/domain/boardTemplate';
import { BOARD_TYPES, ITEM_ROLES } from '../../src/domain/types';
import { buildSchedule } from '../support/boardTemplates';
import { openTestServices } from '../support/testServices';

test('the board picture replaces the first step as the thumbnail', async () => {
  const { services, profileId } = await openTestServices();

  await services.boards.createBoard(
    profileId,
    buildSchedule({ coverImageId: 'stock:image:school' }),
  );

  expect(await services.boards.listBoards(profileId)).toMatchObject([
    { thumbnailId: 'stock:image:school' },
  ]);
});

test('getThumbnailId agrees with the thumbnail of listBoards', async () => {
  const { services, profileId } = await openTestServices();
  const imageId = fc.option(fc.uuid(), { freq: 2 });
  const options = fc.record({
    type: fc.constantFrom(...BOARD_TYPES),
    coverImageId: imageId,
    waitImageId: imageId,
  });
  const item = fc.record({
    role: fc.constantFrom(...ITEM_ROLES),
    label: fc.constant(''),
    imageId,
    audioId: fc.constant(null),
    durationSeconds: fc.constant(null),
  });

  await fc.assert(
    fc.asyncProperty(fc.tuple(options, fc.array(item)), async values => {
      const template = buildSchedule(...values);
      await services.boards.createBoard(profileId, template);
      const summaries = await services.boards.listBoards(profileId);
      expect(summaries.at(-1).thumbnailId).toBe(getThumbnailId(template));
    }),
  );
});
