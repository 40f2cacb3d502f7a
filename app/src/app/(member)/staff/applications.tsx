export { ApplicationsScreen as default } from '@/features/members/staff/applications-screen';
