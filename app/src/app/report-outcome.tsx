export { ReportOutcomeScreen as default } from '@/features/outcome-requests/report-outcome-screen';
