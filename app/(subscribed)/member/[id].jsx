export { default } from '../../../features/stars/MemberDetailScreen';
