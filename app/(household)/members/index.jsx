export { default } from '../../../features/members/MembersScreen';
