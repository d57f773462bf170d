export { LastNightScreen as default } from '../features/last-night/LastNightScreen';
