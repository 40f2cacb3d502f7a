export { ModerationScreen as default } from '@/features/community/staff/moderation-screen';
