export { GrantQueueScreen as default } from '@/features/grants/staff/grant-queue-screen';
