import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Sets the status bar's `style` only while its screen is focused, since others stay mounted. */
export function FocusedStatusBar({ style }) {
  return useIsFocused() && <StatusBar style={style} />;
}
