export { TeamScreen as default } from '@/features/staff-accounts/team-screen';
