/** Matches every query. For changes that reach all data, such as an import. */
export const ALL_QUERIES = [] as const;

export const boardKeys = {
  all: ['boards'] as const,
  lists: ['boards', 'list'] as const,
  pagedList: (profileId: string) =>
    ['boards', 'list', profileId, 'paged'] as const,
  fullList: (profileId: string) =>
    ['boards', 'list', profileId, 'full'] as const,
  detail: (boardId: string) => ['boards', 'detail', boardId] as const,
};

export const historyKeys = { all: ['history'] as const };
export const libraryKeys = { all: ['library'] as const };
export const profileKeys = { all: ['profiles'] as const };
export const settingsKeys = { all: ['settings'] as const };

/** Marks the mutations that take a photo or a recording for a draft. */
export const CAPTURE_MUTATION_KEY = ['capture'] as const;
