export { redirectSystemPath } from '../features/shell/external-links';
