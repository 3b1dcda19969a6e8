import * as sdk from '../api/generated';
import { useRuntime } from '../context/RuntimeContext';

/** Each needs a connection, rejects with `ApiError`, and resolves when the screens show its result. */
export interface GroupCommands {
  updateGroup(update: sdk.GroupUpdate): Promise<void>;
  replaceJoinCode(): Promise<void>;
  /** Null turns the page off. */
  setPublicPage(settings: sdk.PublicPageSettings | null): Promise<void>;
  setStreetClaimed(streetId: number, isClaimed: boolean): Promise<void>;
  setStreetExcluded(streetId: number, isExcluded: boolean): Promise<void>;
  setOrganiser(memberId: string, isOrganiser: boolean): Promise<void>;
  removeMember(memberId: string): Promise<void>;
  reportName(): Promise<void>;
}

export function useGroupCommands(id: string): GroupCommands {
  const { api: client, groups } = useRuntime();
  const options = { client, path: { id } };

  async function refreshAfter(request: Promise<unknown>): Promise<void> {
    try {
      await request;
    } catch (error) {
      // A refusal usually means that the screen is out of date.
      void groups.refreshGroups();
      throw error;
    }
    await groups.refreshGroups();
  }

  return {
    updateGroup: body => refreshAfter(sdk.updateGroup({ ...options, body })),
    replaceJoinCode: () => refreshAfter(sdk.replaceJoinCode(options)),
    setPublicPage: body =>
      refreshAfter(
        body
          ? sdk.enablePublicPage({ ...options, body })
          : sdk.disablePublicPage(options),
      ),
    setStreetClaimed(street_id, isClaimed) {
      const sendRequest = isClaimed ? sdk.claimStreet : sdk.releaseStreet;
      return refreshAfter(sendRequest({ client, path: { id, street_id } }));
    },
    setStreetExcluded(street_id, isExcluded) {
      const sendRequest = isExcluded ? sdk.excludeStreet : sdk.includeStreet;
      return refreshAfter(sendRequest({ client, path: { id, street_id } }));
    },
    setOrganiser: (member_id, is_organiser) =>
      refreshAfter(
        sdk.updateGroupMember({
          client,
          path: { id, member_id },
          body: { is_organiser },
        }),
      ),
    removeMember: member_id =>
      refreshAfter(sdk.removeGroupMember({ client, path: { id, member_id } })),
    async reportName() {
      await sdk.reportGroup(options);
    },
  };
}
