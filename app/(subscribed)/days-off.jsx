export { default } from '../../features/routines/days-off/ExcusedPeriodsScreen';
