export { FlagsScreen as default } from '@/features/flags/flags-screen';
