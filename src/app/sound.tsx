export { SoundSheet as default } from '../features/sounds/SoundSheet';
