export { PoolsScreen as default } from '@/features/pools/pools-screen';
