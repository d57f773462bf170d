export { AlarmSheet as default } from '../features/alarm/AlarmSheet';
