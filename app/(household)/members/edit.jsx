export { default } from '../../../features/members/MemberEditorScreen';
