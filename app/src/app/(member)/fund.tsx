export { FundScreen as default } from '@/features/funds/fund-screen';
