import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState} from 'react';
import type {SignOutReason} from '../core/SessionManager';
import {AuthContext} from '../screens/Auth/AuthContext';
import {ForgotPasswordScreen} from '../screens/Auth/ForgotPasswordScreen';
import {SignInScreen} from '../screens/Auth/SignInScreen';
import {SignUpScreen} from '../screens/Auth/SignUpScreen';
import {AuthRouteName} from './routeNames';
import type {AuthRoutes} from './types';

const Stack = createNativeStackNavigator<AuthRoutes>();

interface AuthNavigatorProps {
  initialServerUrl: string;
  allowsHttp: boolean;
  lastEmail: string;
  signOutReason: SignOutReason | undefined;
}

export function AuthNavigator({
  initialServerUrl,
  allowsHttp,
  lastEmail,
  signOutReason,
}: AuthNavigatorProps) {
  const [serverUrl, setServerUrl] = useState(initialServerUrl);
  const value = useMemo(
    () => ({serverUrl, setServerUrl, allowsHttp, lastEmail, signOutReason}),
    [serverUrl, allowsHttp, lastEmail, signOutReason],
  );
  return (
    <AuthContext value={value}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name={AuthRouteName.SignIn} component={SignInScreen} />
        <Stack.Screen name={AuthRouteName.SignUp} component={SignUpScreen} />
        <Stack.Screen
          name={AuthRouteName.ForgotPassword}
          component={ForgotPasswordScreen}
        />
      </Stack.Navigator>
    </AuthContext>
  );
}
