export { default } from '../../features/routines/RoutinesScreen';
