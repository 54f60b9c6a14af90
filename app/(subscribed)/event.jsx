export { default } from '../../features/calendar/events/EventEditorScreen';
