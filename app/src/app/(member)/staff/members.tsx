export { MembersScreen as default } from '@/features/members/staff/members-screen';
