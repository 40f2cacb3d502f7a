export { LearnScreen as default } from '@/features/library/learn-screen';
