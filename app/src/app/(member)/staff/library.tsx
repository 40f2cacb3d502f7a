export { StaffLibraryScreen as default } from '@/features/library/staff/staff-library-screen';
