/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  displayName: 'Sleep Home',
  bundleIdentifier: '.watch.complication',
  deploymentTarget: '26.0',
  colors: { $accent: '#FFB85C', $widgetBackground: '#070A14' },
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
