type ArchiveProblem =
  | 'notBoardFile'
  | 'damaged'
  | 'newerVersion'
  | 'missingMedia'
  | 'unsupportedMedia'
  | 'tooLarge'
  | 'encrypted'
  | 'multipleArchives';

/** An archive was refused. `problem` selects the text that the user reads. */
export class ArchiveError extends Error {
  readonly problem: ArchiveProblem;

  constructor(problem: ArchiveProblem, detail: string, options?: ErrorOptions) {
    super(`Archive refused as ${problem}: ${detail}`, options);
    this.name = 'ArchiveError';
    this.problem = problem;
  }
}
