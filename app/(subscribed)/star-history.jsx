export { default } from '../../features/stars/LedgerScreen';
