export { DiscoverScreen as default } from '@/features/nonprofits/discover-screen';
