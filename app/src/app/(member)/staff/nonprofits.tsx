export { StaffNonprofitsScreen as default } from '@/features/nonprofits/staff/staff-nonprofits-screen';
