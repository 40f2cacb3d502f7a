export { StaffPoolsScreen as default } from '@/features/pools/staff/staff-pools-screen';
