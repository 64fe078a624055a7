import type { ReactElement } from 'react';
import { CrashGuard } from '../components/CrashGuard';

interface LayoutProps {
  children: ReactElement;
  navigation: { canGoBack(): boolean; goBack(): void };
}

/** A navigator's `screenLayout`: a crash costs one screen, and the rest of the app stays usable. */
export function guardedLayout({ children, navigation }: LayoutProps): ReactElement {
  return (
    <CrashGuard onGoBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      {children}
    </CrashGuard>
  );
}
