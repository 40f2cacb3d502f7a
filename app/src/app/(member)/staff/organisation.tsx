import { deferScreen } from '@/shell/defer-screen';

export default deferScreen('OrganisationScreen');
