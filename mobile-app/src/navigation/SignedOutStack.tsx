import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PasswordResetScreen } from '@/features/auth/screens/PasswordResetScreen';
import { SetPasswordScreen } from '@/features/auth/screens/SetPasswordScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import type { SignedOutRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={PasswordResetScreen} />
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
    </Stack.Navigator>
  );
}
