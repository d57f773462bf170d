export { BedsideScreen as default } from '../features/bedside/BedsideScreen';
