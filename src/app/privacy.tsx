export { PrivacyScreen as default } from '../features/paywall/PrivacyScreen';
