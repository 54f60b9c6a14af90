export { default } from '../features/auth/AccountReviewScreen';
