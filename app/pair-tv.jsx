export { default } from '../features/devices/PairTvScreen';
