export { StaffFundsScreen as default } from '@/features/funds/staff/staff-funds-screen';
