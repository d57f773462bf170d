/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  displayName: 'Sleep Home',
  bundleIdentifier: '.widget',
  deploymentTarget: '26.1',
  colors: { $accent: '#FFB85C', $widgetBackground: '#070A14' },
  images: { widgetDusk: { '3x': '../../assets/images/widget-dusk.png' } },
  frameworks: ['ActivityKit', 'AlarmKit', 'AppIntents'],
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
