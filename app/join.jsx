export { default } from '../features/account/JoinScreen';
