import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { useAction } from '../../hooks/useAction';
import { useSessionStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';

/** The frame of a step between a verified mobile number and an office. */
export function SignUpStep({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useFormatter();
  const logout = useAction(useSessionStore((state) => state.logOut));
  return (
    <Screen>
      <Header title={title} isRoot />
      <ScreenContent>
        {children}
        <Button variant="text" label={t('auth.useAnotherMobile')} onPress={logout.start} />
      </ScreenContent>
    </Screen>
  );
}
