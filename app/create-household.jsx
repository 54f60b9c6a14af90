export { default } from '../features/onboarding/CreateHouseholdScreen';
