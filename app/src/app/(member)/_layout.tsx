export { MemberLayout as default } from '@/shell/member-layout';
