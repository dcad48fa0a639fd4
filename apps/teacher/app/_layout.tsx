import { KeyboardProvider } from '@/components/kit/keyboard';
import { Screens } from '@/components/shell/Screens';
import { Session } from '@/components/shell/Session';

export { Breakdown as ErrorBoundary } from '@/components/shell/Breakdown';

export default function RootLayout() {
  return (
    <KeyboardProvider>
      <Session>
        <Screens />
      </Session>
    </KeyboardProvider>
  );
}
