export { OrganisationScreen as default } from '@/features/organisation/organisation-screen';
