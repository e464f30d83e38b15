import type { User } from '@kikir/common';
import type { ReactElement } from 'react';
import { AccountEffects } from '../components/app/AccountEffects';
import { LevelUpOverlay } from '../components/laugh/LevelUpOverlay';
import { QueryFallback, Screen } from '../components/ui';
import { useMeQuery } from '../hooks/account';
import { BlockedScreen } from '../screens/BlockedScreen';
import { CategoriesScreen } from '../screens/CategoriesScreen';
import { FriendsScreen } from '../screens/FriendsScreen';
import { HandleScreen } from '../screens/HandleScreen';
import { ModerationScreen } from '../screens/ModerationScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ThreadScreen } from '../screens/ThreadScreen';
import { UploadScreen } from '../screens/UploadScreen';
import { UserProfileScreen } from '../screens/UserProfileScreen';
import { ZoomScreen } from '../screens/ZoomScreen';
import { Stack, STACK_OPTIONS } from './stack';
import { Tabs } from './Tabs';

/** Returns the next onboarding screen or, after onboarding, all the others. */
function renderScreens({ handle, categories, role }: User): ReactElement {
  if (handle === null) {
    return <Stack.Screen name="Handle" component={HandleScreen} />;
  }
  if (categories.length === 0) {
    return (
      <Stack.Screen name="ChooseCategories" component={CategoriesScreen} />
    );
  }
  return (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="Zoom"
        component={ZoomScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="EditCategories" component={CategoriesScreen} />
      <Stack.Screen name="Friends" component={FriendsScreen} />
      <Stack.Screen name="UserProfile" component={UserProfileScreen} />
      <Stack.Screen name="Upload" component={UploadScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
      {role === 'staff' && (
        <Stack.Screen name="Moderation" component={ModerationScreen} />
      )}
    </>
  );
}

export function SignedInStack(): ReactElement {
  const meQuery = useMeQuery();
  if (!meQuery.data) {
    return (
      <Screen>
        <QueryFallback query={meQuery} />
      </Screen>
    );
  }
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {renderScreens(meQuery.data)}
      </Stack.Navigator>
      <LevelUpOverlay />
      <AccountEffects />
    </>
  );
}
