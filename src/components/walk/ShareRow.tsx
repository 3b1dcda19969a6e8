import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canShareWalks } from '../../account/canShareWalks';
import { useSession } from '../../account/useSession';
import { LinkRow } from '../common/LinkRow';
import { SwitchRow } from '../common/SwitchRow';

interface ShareRowProps {
  isShared: boolean;
  onChange(isShared: boolean): void;
}

/** Where sharing is not possible, the row states the reason and links to Welcome or Profile. */
export function ShareRow({ isShared, onChange }: ShareRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useSession();

  if (profile === null) {
    return (
      <LinkRow
        icon="cellphone"
        title={t('walk.share.guestTitle')}
        subtitle={t('walk.share.guestMessage')}
        onPress={() => navigation.navigate('Welcome')}
      />
    );
  }
  const isPrivate = !canShareWalks(profile);
  if (isPrivate && !isShared) {
    return (
      <LinkRow
        icon="lock-outline"
        title={t('walk.share.off')}
        subtitle={t('walk.share.privateMessage')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'ProfileTab' }, { pop: true })
        }
      />
    );
  }

  const name =
    profile.route_visibility === 'public_named'
      ? profile.display_name
      : t('common.anonymousWalker');
  const sharedDescription = isPrivate
    ? t('walk.share.hiddenWhilePrivate')
    : t(profile.trim_ends ? 'walk.share.trimmed' : 'walk.share.untrimmed', {
        name,
      });
  return (
    <SwitchRow
      icon="earth"
      title={t('walk.share.title')}
      subtitle={isShared ? sharedDescription : t('walk.share.off')}
      value={isShared}
      onChange={onChange}
    />
  );
}
