import { ScreenCrash } from '@/components/shell/DeadEnd';

export { AppShell as default } from '@/components/shell/AppShell';
export { ShellCrash as ErrorBoundary } from '@/components/shell/DeadEnd';

/** With the anchor, a link straight to a screen still has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ScreenCrash };
