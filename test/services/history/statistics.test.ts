import { getStatistics, openHistory } from '../../support/historyService';

describe('sizes', () => {
  test('3 of 3 counts as the largest and 1 of 3 as the smallest beside a 5-level board', async () => {
    const statistics = await getStatistics([
      { size: 3, sizeLevels: 3 },
      { size: 1, sizeLevels: 3 },
      { size: 5 },
    ]);

    expect(statistics).toMatchObject({
      sizeLevels: 5,
      hasMixedScales: true,
      averageSize: 11 / 3,
      feelings: [{ sizeCounts: [1, 0, 0, 0, 2] }],
    });
  });

  test('a history from 3-level boards alone stays on their scale', async () => {
    const statistics = await getStatistics([
      { size: 3, sizeLevels: 3 },
      { size: 2, sizeLevels: 3 },
    ]);

    expect(statistics).toMatchObject({
      sizeLevels: 3,
      averageSize: 2.5,
      feelings: [{ sizeCounts: [0, 1, 1] }],
    });
  });
});

describe('grouping', () => {
  test('feelings with one label are one feeling, with the latest picture', async () => {
    const { feelings } = await getStatistics([
      { feelingImageId: 'old.jpg', createdAt: Date.UTC(2027, 2, 8) },
      { feelingImageId: 'new.jpg', createdAt: Date.UTC(2027, 2, 9) },
      { feelingImageId: 'old.jpg', createdAt: Date.UTC(2027, 2, 7) },
    ]);

    expect(feelings).toMatchObject([
      { label: 'Angry', imageId: 'new.jpg', entryCount: 3 },
    ]);
  });

  test('feelings without a label are told apart by their pictures', async () => {
    const { feelings } = await getStatistics(
      ['a.jpg', 'b.jpg', 'b.jpg'].map(feelingImageId => ({
        feelingLabel: '',
        feelingImageId,
      })),
    );

    expect(feelings).toMatchObject([
      { imageId: 'b.jpg', entryCount: 2 },
      { imageId: 'a.jpg', entryCount: 1 },
    ]);
  });

  test('helpers without a label are counted by picture, for one feeling only', async () => {
    const createEntry = (feelingImageId, helperImageId) => ({
      feelingLabel: '',
      feelingImageId,
      helperLabel: '',
      helperImageId,
    });
    const { history, filter } = await openHistory([
      createEntry('a.jpg', 'x.jpg'),
      createEntry('a.jpg', 'y.jpg'),
      createEntry('a.jpg', 'y.jpg'),
      createEntry('b.jpg', 'x.jpg'),
      { feelingLabel: '', feelingImageId: 'a.jpg' },
    ]);

    expect(
      await history.listHelperCounts(filter, 7, {
        label: '',
        imageId: 'a.jpg',
      }),
    ).toEqual([
      { label: '', imageId: 'y.jpg', entryCount: 2 },
      { label: '', imageId: 'x.jpg', entryCount: 1 },
    ]);
  });
});
