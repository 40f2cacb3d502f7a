export { NotFoundScreen as default } from '@/shell/fallback-screens';
