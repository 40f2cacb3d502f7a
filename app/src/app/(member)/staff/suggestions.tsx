export { SuggestionQueueScreen as default } from '@/features/suggestions/staff/suggestion-queue-screen';
