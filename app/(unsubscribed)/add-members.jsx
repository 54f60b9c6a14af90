export { default } from '../../features/onboarding/AddMembersScreen';
