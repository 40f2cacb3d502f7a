export { OutcomeQueueScreen as default } from '@/features/outcome-requests/staff/outcome-queue-screen';
