export { default as ErrorBoundary } from '../features/shell/CrashScreen';
export { default } from '../features/shell/PhoneLayout';
