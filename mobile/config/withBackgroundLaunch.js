const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// A foreground launch connects its scene within the delay. A debug build has no bundle until the
// development launcher, which needs a scene, selects one.
const START_REACT_HOST = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * With scene support, only the scene delegate starts React Native. A launch for the background task
 * connects no scene, so expo-task-manager would queue the task for JavaScript that never runs.
 * This plugin starts the React host without a view; a scene that connects later reuses it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, appDelegateConfig => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'tinlet-background-launch',
      comment: '//',
      src: appDelegateConfig.modResults.contents,
      newSrc: START_REACT_HOST,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
    }).contents;
    return appDelegateConfig;
  });
};
