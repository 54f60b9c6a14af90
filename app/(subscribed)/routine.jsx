export { default } from '../../features/routines/editor/RoutineEditorScreen';
