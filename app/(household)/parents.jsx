export { default } from '../../features/account/ParentsScreen';
