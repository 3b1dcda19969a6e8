import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Town } from '../api/generated';
import type { StreetFilter } from '../groups/streetFilters';

export type WalkStackParams = Pick<HistoryStackParams, 'WalkDetail'> & {
  Walk: undefined;
  MyPrayers: undefined;
  PrayerSearch: undefined;
};

export type HistoryStackParams = {
  History: undefined;
  HistorySearch: undefined;
  WalkDetail: { localId: string };
  MyMap: undefined;
};

export type CommunityView = 'map' | 'leaderboard' | 'groups';

export type CommunityStackParams = {
  Community: { view: CommunityView } | undefined;
  AcrossIreland: undefined;
  TownSearch: undefined;
  County: { county: string };
  Town: { town: Town };
  Group: { groupId: string };
  GroupStreets: { groupId: string; filter: StreetFilter };
  GroupInvite: { groupId: string };
  GroupSettings: { groupId: string };
  GroupMembers: { groupId: string };
};

export type ProfileStackParams = {
  Profile: undefined;
  ChangePassword: undefined;
  DataExport: undefined;
  BlockedWalkers: undefined;
  About: undefined;
};

export type TabParams = {
  WalkTab: NavigatorScreenParams<WalkStackParams> | undefined;
  HistoryTab: NavigatorScreenParams<HistoryStackParams> | undefined;
  CommunityTab: NavigatorScreenParams<CommunityStackParams> | undefined;
  ProfileTab: NavigatorScreenParams<ProfileStackParams> | undefined;
};

export type AuthMode = 'signIn' | 'createAccount';

export type RootStackParams = {
  Welcome: { mode?: AuthMode } | undefined;
  PasswordReset: { email: string };
  VisibilitySetup: undefined;
  GuestData: undefined;
  ConfirmEmail: { isCodeSent: boolean } | undefined;
  ChangeEmail: undefined;
  StartGroup: undefined;
  JoinGroup: { joinCode: string };
  GroupStreet: { groupId: string; streetId: number };
  EditGroupArea: { groupId: string };
  EditGroupDates: { groupId: string; isRestart?: boolean };
  WalkContribution: { localId: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LocationPrimer: { focus: string | null };
  /** Shows Active walk while recording, and Summary once finished. */
  CurrentWalk: { isFinishRequested?: boolean } | undefined;
  AddPrayers: undefined;
  EditPrayer: { id: string };
  ReorderPrayers: undefined;
  AddWalk: undefined;
  ImportWalks: undefined;
  EditWalk: { localId: string };
  SendWalk: { localId: string };
  AdjustWalk: { localId: string };
  Browser: { title: string; url: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

type TabStackParams = WalkStackParams &
  HistoryStackParams &
  CommunityStackParams &
  ProfileStackParams;

export type TabStackScreenProps<Name extends keyof TabStackParams> =
  CompositeScreenProps<
    NativeStackScreenProps<TabStackParams, Name>,
    RootScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams, TabStackParams {}
  }
}
