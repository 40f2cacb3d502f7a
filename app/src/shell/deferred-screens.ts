/**
 * Every screen but sign-in and Home. They form one chunk on the web, because Metro moves whatever
 * two chunks share into the script that loads first.
 */
export { AuditScreen } from '@/features/audit/audit-screen';
export { BooksScreen } from '@/features/books/books-screen';
export { CausesScreen } from '@/features/causes/causes-screen';
export { CommunityScreen } from '@/features/community/community-screen';
export { ModerationScreen } from '@/features/community/staff/moderation-screen';
export { StaffGroupsScreen } from '@/features/community/staff/staff-groups-screen';
export { AllFundsScreen } from '@/features/delegates/all-funds-screen';
export { EventsScreen } from '@/features/events/events-screen';
export { StaffEventsScreen } from '@/features/events/staff/staff-events-screen';
export { FavoritesScreen } from '@/features/favorites/favorites-screen';
export { FlagsScreen } from '@/features/flags/flags-screen';
export { FundScreen } from '@/features/funds/fund-screen';
export { FundSetupScreen } from '@/features/funds/fund-setup-screen';
export { StaffFundsScreen } from '@/features/funds/staff/staff-funds-screen';
export { RecommendScreen } from '@/features/grants/recommend-screen';
export { GrantQueueScreen } from '@/features/grants/staff/grant-queue-screen';
export { ImportsScreen } from '@/features/imports/imports-screen';
export { StaffIntroductionsScreen } from '@/features/introductions/staff/staff-introductions-screen';
export { LearnScreen } from '@/features/library/learn-screen';
export { StaffLibraryScreen } from '@/features/library/staff/staff-library-screen';
export { ApplicationsScreen } from '@/features/members/staff/applications-screen';
export { MembersScreen } from '@/features/members/staff/members-screen';
export { StatusScreen } from '@/features/members/status-screen';
export { DiscoverScreen } from '@/features/nonprofits/discover-screen';
export { StaffNonprofitsScreen } from '@/features/nonprofits/staff/staff-nonprofits-screen';
export { InboxScreen } from '@/features/notifications/inbox-screen';
export { NotificationLinkScreen } from '@/features/notifications/notification-link-screen';
export { OrganisationScreen } from '@/features/organisation/organisation-screen';
export { ReportOutcomeScreen } from '@/features/outcome-requests/report-outcome-screen';
export { OutcomeQueueScreen } from '@/features/outcome-requests/staff/outcome-queue-screen';
export { PaymentRunsScreen } from '@/features/payments/payment-runs-screen';
export { PoolsScreen } from '@/features/pools/pools-screen';
export { StaffPoolsScreen } from '@/features/pools/staff/staff-pools-screen';
export { ConsoleScreen } from '@/features/queues/console-screen';
export { ReportsScreen } from '@/features/reports/reports-screen';
export { SchedulesScreen } from '@/features/schedules/schedules-screen';
export { SettingsScreen } from '@/features/settings/settings-screen';
export { TeamScreen } from '@/features/staff-accounts/team-screen';
export { SuggestionQueueScreen } from '@/features/suggestions/staff/suggestion-queue-screen';
export { StaffWorkshopsScreen } from '@/features/workshops/staff/staff-workshops-screen';
export { MoreScreen } from './more-screen';
