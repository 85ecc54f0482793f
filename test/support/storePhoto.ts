import type { Repositories } from '../../src/database/repositories';
import type { TestServices } from './testServices';

/** Stores a small photo, with `addReference` in the same transaction, and returns its id. */
export async function storePhoto(
  { services, phone }: Pick<TestServices, 'services' | 'phone'>,
  addReference: (
    repositories: Repositories,
    imageId: string,
  ) => Promise<unknown>,
): Promise<string> {
  const path = '/cache/photo.jpg';
  await phone.fileStorage.writeBytes(path, Uint8Array.of(1, 2, 3));
  return services.media.storeFiles(
    [{ path, mime: 'image/jpeg', kind: 'image', durationMs: null }],
    async (repositories, [imageId = '']) => {
      await addReference(repositories, imageId);
      return imageId;
    },
  );
}
