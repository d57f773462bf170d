export { TonightScreen as default } from '../../features/tonight/TonightScreen';
