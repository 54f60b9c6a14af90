export { default } from '../features/auth/MagicLinkScreen';
