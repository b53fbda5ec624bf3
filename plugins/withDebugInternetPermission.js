const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/**
 * Lets debug builds reach Metro although app.json blocks INTERNET. A build type's manifest takes priority over the main one,
 * which holds the block.
 */
module.exports = function withDebugInternetPermission(config) {
    return withDangerousMod(config, [
        'android',
        async (modConfig) => {
            for (const buildType of DEBUG_BUILD_TYPES) {
                const manifestPath = path.join(
                    modConfig.modRequest.platformProjectRoot,
                    'app/src',
                    buildType,
                    'AndroidManifest.xml'
                );
                const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
                AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
                await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
            }
            return modConfig;
        },
    ]);
};
