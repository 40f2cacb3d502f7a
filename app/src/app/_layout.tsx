export { AppRoot as default } from '@/shell/app-root';
export { CrashScreen as ErrorBoundary } from '@/shell/fallback-screens';
