const {withAppDelegate} = require('expo/config-plugins');

const ANCHOR = '    reactNativeFactory = factory\n';

const STARTUP_CODE = `
    // A background launch may connect no scene. In a foreground launch the scene starts the host
    // first, with the link that opened the app, and this call then does nothing.
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }

    // A host that starts without a window assumes the light color scheme.
    NotificationCenter.default.addObserver(
      forName: UIApplication.didBecomeActiveNotification, object: nil, queue: .main
    ) { [weak self] _ in
      MainActor.assumeIsolated {
        guard let traitCollection = self?.window?.traitCollection else { return }
        NotificationCenter.default.post(
          name: Notification.Name("RCTUserInterfaceStyleDidChangeNotification"),
          object: nil,
          userInfo: ["traitCollection": traitCollection])
      }
    }
`;

/**
 * Runs JavaScript when iOS launches the app for the background task. Under the scene life cycle,
 * Expo starts React Native only when a scene connects.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIosBackgroundLaunch(config) {
  return withAppDelegate(config, modConfig => {
    const {contents} = modConfig.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift lacks the line "${ANCHOR.trim()}"`);
    }
    if (!contents.includes(STARTUP_CODE)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + STARTUP_CODE);
    }
    return modConfig;
  });
};
