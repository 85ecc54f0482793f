declare module 'react-native-web/dist/modules/AssetRegistry' {
  export function getAssetByID(assetId: number): {
    httpServerLocation: string;
    name: string;
    type: string;
  };
}
