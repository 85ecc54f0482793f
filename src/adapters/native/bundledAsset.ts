import { Image } from 'react-native';

/**
 * A debug build serves an asset from Metro over HTTP. A release build has it
 * as a file in the iOS app bundle, or as a named Android resource.
 */
type AssetLocation =
  { kind: 'uri'; uri: string } | { kind: 'androidResource'; name: string };

export function locateAsset(asset: number): AssetLocation {
  const { uri } = Image.resolveAssetSource(asset);
  return uri.includes('://')
    ? { kind: 'uri', uri }
    : { kind: 'androidResource', name: uri };
}
