export { default } from '../../features/routines/templates/TemplatesScreen';
