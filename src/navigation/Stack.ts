import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Screens draw their own headers. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
