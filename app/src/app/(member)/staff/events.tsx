export { StaffEventsScreen as default } from '@/features/events/staff/staff-events-screen';
