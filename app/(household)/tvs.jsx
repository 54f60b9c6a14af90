export { default } from '../../features/devices/TvListScreen';
