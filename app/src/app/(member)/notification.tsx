export { NotificationLinkScreen as default } from '@/features/notifications/notification-link-screen';
