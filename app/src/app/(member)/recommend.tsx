export { RecommendScreen as default } from '@/features/grants/recommend-screen';
