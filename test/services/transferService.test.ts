import { openTestServices } from '../support/testServices';

test('a directory that is requested during the launch removal outlasts it', async () => {
  const { phone, services } = await openTestServices();
  const { fileStorage } = phone;
  const removePath = fileStorage.removePath.bind(fileStorage);
  jest.spyOn(fileStorage, 'removePath').mockImplementation(async path => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    await removePath(path);
  });

  const removal = services.transfers.removeTemporaryDirectories();
  const creation = services.transfers.createTemporaryDirectory();
  await jest.advanceTimersByTimeAsync(1000);
  const [directory] = await Promise.all([creation, removal]);

  const names = await fileStorage.listDirectory('/cache/transfers');
  expect(names.map(name => `/cache/transfers/${name}`)).toEqual([directory]);
});
