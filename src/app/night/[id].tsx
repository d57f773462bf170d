export { NightSummaryScreen as default } from '../../features/night-summary/NightSummaryScreen';
