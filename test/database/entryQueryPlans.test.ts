import { createEntryRepository } from '../../src/database/repositories/entryRepository';
import { openTestServices } from '../support/testServices';

describe.each([
  ['all boards', null, 'feeling_entries_by_profile (profileId=?'],
  ['one board', 'board', 'feeling_entries_by_board (boardId=?'],
])('the query plan for %s', (_name, boardId, index) => {
  const filter = { profileId: 'child', boardId };
  const range = { startAt: 0, endAt: 1 };

  async function getQueryPlan(runQuery) {
    const { phone } = await openTestServices();
    let plan = '';
    const execute = async (sql, parameters) => {
      plan = phone.database
        .query(`EXPLAIN QUERY PLAN ${sql}`, parameters)
        .map(row => row.detail)
        .join('\n');
      return [];
    };
    await runQuery(
      createEntryRepository({ execute, close: async () => undefined }),
    );
    return plan;
  }

  test.each([
    ['feelings', entries => entries.countPerFeelingAndSize(filter, range)],
    [
      'helpers',
      entries =>
        entries.countPerHelper(filter, range, { label: '', imageId: 'a.jpg' }),
    ],
    ['periods', entries => entries.countPerRange(filter, [range, range])],
  ])('counts %s inside an index range', async (_query, runQuery) => {
    expect(await getQueryPlan(runQuery)).toContain(
      `${index} AND createdAt>? AND createdAt<?)`,
    );
  });

  test('reads a page from its cursor, in index order', async () => {
    const plan = await getQueryPlan(entries =>
      entries.listPage(filter, { createdAt: 1, id: 'a' }, 30),
    );

    expect(plan).toContain(`${index} AND createdAt<?)`);
    expect(plan).not.toContain('TEMP B-TREE FOR ORDER BY');
  });
});
