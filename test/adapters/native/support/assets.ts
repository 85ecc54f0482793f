import { Image } from 'react-native';

/** Returns a bundled source that React Native resolves to `uri`. */
export function createBundledSource(uri: string) {
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({ uri, width: 0, height: 0, scale: 1 });
  return { kind: 'bundled', asset: 1 } as const;
}
