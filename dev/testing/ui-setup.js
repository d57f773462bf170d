/* global jest */

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Expo Router's testing library installs this mock, which crashes the toasts and the graph.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views, and its own Jest setup needs an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

jest.mock('../../src/route-context', () => ({
  routeContext: require('expo-router/testing-library').getMockContext('src/app'),
}));

// Its mocks must be in place before a test imports Expo Router.
require('expo-router/testing-library');
