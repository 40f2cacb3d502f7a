export { StaffGroupsScreen as default } from '@/features/community/staff/staff-groups-screen';
