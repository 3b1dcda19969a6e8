import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../account/useSession';
import type { GroupInvitation } from '../api/generated';
import {
  useCommunityQuery,
  type CommunityQueryResult,
} from '../community/useCommunityQuery';
import { useRuntime } from '../context/RuntimeContext';
import { createInvitationQuery } from './queries';
import { removeInvitation, storeInvitation } from './storedInvitation';

/** Looks up `joinCode` once the user is signed in, and stores it until the screen is closed. */
export function useInvitation(
  joinCode: string,
): CommunityQueryResult<GroupInvitation> {
  const navigation = useNavigation();
  const { storage } = useRuntime().services;

  useEffect(() => {
    storeInvitation(storage, joinCode);
    // Android also unmounts the screen when it destroys the activity, which must keep the code.
    return navigation.addListener('beforeRemove', () =>
      removeInvitation(storage),
    );
  }, [navigation, storage, joinCode]);

  return useCommunityQuery(
    createInvitationQuery(joinCode),
    useSession().status === 'signedIn',
  );
}
