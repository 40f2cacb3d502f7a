export { FundSetupScreen as default } from '@/features/funds/fund-setup-screen';
