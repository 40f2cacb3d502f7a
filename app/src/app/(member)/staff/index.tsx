export { ConsoleScreen as default } from '@/features/queues/console-screen';
