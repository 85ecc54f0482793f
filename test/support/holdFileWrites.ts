import type { FakePhone } from '../../dev/fakes/fakePhone';

/** Keeps every file write pending until the returned function is called. */
export function holdFileWrites({ fileStorage }: FakePhone): () => void {
  let resumeWrites: () => void;
  const writesResumed = new Promise<void>(resolve => (resumeWrites = resolve));
  fileStorage.onChange = () => writesResumed;
  return () => resumeWrites();
}
