export { StaffWorkshopsScreen as default } from '@/features/workshops/staff/staff-workshops-screen';
