export { StaffIntroductionsScreen as default } from '@/features/introductions/staff/staff-introductions-screen';
