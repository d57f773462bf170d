/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  displayName: 'Sleep Home',
  bundleIdentifier: '.watch',
  deploymentTarget: '26.0',
  icon: '../../assets/images/icon.png',
  colors: { $accent: '#FFB85C' },
  images: {
    skyDusk: { '2x': '../../assets/images/sky-dusk.png' },
    skyDawn: { '2x': '../../assets/images/sky-dawn.png' },
  },
  frameworks: ['CoreMotion', 'HealthKit', 'SwiftUI', 'WatchConnectivity', 'WatchKit', 'WidgetKit'],
  entitlements: {
    'com.apple.developer.healthkit': true,
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
