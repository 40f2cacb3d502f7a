export { AllFundsScreen as default } from '@/features/delegates/all-funds-screen';
