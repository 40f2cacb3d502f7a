export { CausesScreen as default } from '@/features/causes/causes-screen';
