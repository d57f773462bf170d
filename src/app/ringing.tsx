export { RingingScreen as default } from '../features/alarm/RingingScreen';
