export { default } from '../../features/subscription/PaywallScreen';
