import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useSessionRecovery } from '../../account/useSessionRecovery';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { StatusMessage } from '../common/StatusMessage';

interface SignedInScreenProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen that offers sign-in instead of its content while there is no session. */
export function SignedInScreen({
  title,
  footer,
  children,
}: SignedInScreenProps): ReactElement {
  const navigation = useNavigation();
  const recovery = useSessionRecovery();

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={!recovery && footer}
    >
      {recovery ? (
        <StatusMessage icon="account-alert-outline" {...recovery} />
      ) : (
        children
      )}
    </Screen>
  );
}
