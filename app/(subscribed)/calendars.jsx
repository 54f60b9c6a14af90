export { default } from '../../features/calendar/links/CalendarLinksScreen';
