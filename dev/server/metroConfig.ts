import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import { join } from 'node:path';
import { PROJECT_ROOT } from './staticFiles';

type MetroConfig = ReturnType<typeof getDefaultConfig>;

/** Bundles the app for the browser. The one mapping is react-native to react-native-web. */
export function createMetroConfig(): MetroConfig {
  return mergeConfig(getDefaultConfig(PROJECT_ROOT), {
    watchFolders: [PROJECT_ROOT],
    reporter: { update: () => undefined },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      blockList: ['android', 'ios', 'output'].map(
        directory =>
          new RegExp(`^${escapeRegExp(join(PROJECT_ROOT, directory))}[/\\\\]`),
      ),
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
  });
}

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}
