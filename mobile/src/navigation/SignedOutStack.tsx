import type { ReactElement } from 'react';
import { CodeScreen } from '../screens/CodeScreen';
import { EmailScreen } from '../screens/EmailScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
