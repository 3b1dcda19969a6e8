import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '../screens/AboutScreen';
import { AcrossIrelandScreen } from '../screens/AcrossIrelandScreen';
import { BlockedWalkersScreen } from '../screens/BlockedWalkersScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { CommunityScreen } from '../screens/CommunityScreen';
import { CountyScreen } from '../screens/CountyScreen';
import { DataExportScreen } from '../screens/DataExportScreen';
import { GroupInviteScreen } from '../screens/GroupInviteScreen';
import { GroupMembersScreen } from '../screens/GroupMembersScreen';
import { GroupScreen } from '../screens/GroupScreen';
import { GroupSettingsScreen } from '../screens/GroupSettingsScreen';
import { GroupStreetsScreen } from '../screens/GroupStreetsScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HistorySearchScreen } from '../screens/HistorySearchScreen';
import { MyMapScreen } from '../screens/MyMapScreen';
import { MyPrayersScreen } from '../screens/MyPrayersScreen';
import { PrayerSearchScreen } from '../screens/PrayerSearchScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { TownScreen } from '../screens/TownScreen';
import { TownSearchScreen } from '../screens/TownSearchScreen';
import { WalkDetailScreen } from '../screens/WalkDetailScreen';
import { WalkScreen } from '../screens/WalkScreen';
import { TabBar } from './TabBar';
import type {
  CommunityStackParams,
  HistoryStackParams,
  ProfileStackParams,
  TabParams,
  WalkStackParams,
} from './types';

const Tabs = createBottomTabNavigator<TabParams>();
const WalkStack = createNativeStackNavigator<WalkStackParams>();
const HistoryStack = createNativeStackNavigator<HistoryStackParams>();
const CommunityStack = createNativeStackNavigator<CommunityStackParams>();
const ProfileStack = createNativeStackNavigator<ProfileStackParams>();

const SCREEN_OPTIONS = { headerShown: false };

function WalkNavigator(): ReactElement {
  return (
    <WalkStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <WalkStack.Screen name="Walk" component={WalkScreen} />
      <WalkStack.Screen name="MyPrayers" getComponent={() => MyPrayersScreen} />
      <WalkStack.Screen
        name="PrayerSearch"
        getComponent={() => PrayerSearchScreen}
      />
      <WalkStack.Screen
        name="WalkDetail"
        getComponent={() => WalkDetailScreen}
      />
    </WalkStack.Navigator>
  );
}

function HistoryNavigator(): ReactElement {
  return (
    <HistoryStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <HistoryStack.Screen name="History" getComponent={() => HistoryScreen} />
      <HistoryStack.Screen
        name="HistorySearch"
        getComponent={() => HistorySearchScreen}
      />
      <HistoryStack.Screen
        name="WalkDetail"
        getComponent={() => WalkDetailScreen}
      />
      <HistoryStack.Screen name="MyMap" getComponent={() => MyMapScreen} />
    </HistoryStack.Navigator>
  );
}

function CommunityNavigator(): ReactElement {
  return (
    <CommunityStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <CommunityStack.Screen
        name="Community"
        getComponent={() => CommunityScreen}
      />
      <CommunityStack.Screen
        name="AcrossIreland"
        getComponent={() => AcrossIrelandScreen}
      />
      <CommunityStack.Screen name="County" getComponent={() => CountyScreen} />
      <CommunityStack.Screen
        name="TownSearch"
        getComponent={() => TownSearchScreen}
      />
      <CommunityStack.Screen name="Town" getComponent={() => TownScreen} />
      <CommunityStack.Screen name="Group" getComponent={() => GroupScreen} />
      <CommunityStack.Screen
        name="GroupStreets"
        getComponent={() => GroupStreetsScreen}
      />
      <CommunityStack.Screen
        name="GroupInvite"
        getComponent={() => GroupInviteScreen}
      />
      <CommunityStack.Screen
        name="GroupSettings"
        getComponent={() => GroupSettingsScreen}
      />
      <CommunityStack.Screen
        name="GroupMembers"
        getComponent={() => GroupMembersScreen}
      />
    </CommunityStack.Navigator>
  );
}

function ProfileNavigator(): ReactElement {
  return (
    <ProfileStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <ProfileStack.Screen name="Profile" getComponent={() => ProfileScreen} />
      <ProfileStack.Screen
        name="ChangePassword"
        getComponent={() => ChangePasswordScreen}
      />
      <ProfileStack.Screen
        name="DataExport"
        getComponent={() => DataExportScreen}
      />
      <ProfileStack.Screen
        name="BlockedWalkers"
        getComponent={() => BlockedWalkersScreen}
      />
      <ProfileStack.Screen name="About" getComponent={() => AboutScreen} />
    </ProfileStack.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tabs.Screen
        name="WalkTab"
        component={WalkNavigator}
        options={{ popToTopOnBlur: true }}
      />
      <Tabs.Screen name="HistoryTab" component={HistoryNavigator} />
      <Tabs.Screen name="CommunityTab" component={CommunityNavigator} />
      <Tabs.Screen name="ProfileTab" component={ProfileNavigator} />
    </Tabs.Navigator>
  );
}
