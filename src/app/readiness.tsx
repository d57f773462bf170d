export { ReadinessSheet as default } from '../features/tonight/ReadinessSheet';
