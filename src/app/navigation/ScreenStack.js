import { createNativeStackNavigator } from '@react-navigation/native-stack';

// From iOS 26 a swipe anywhere goes back by default, which competes with maps, sliders and pictures.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator();

/** A native stack of `screens`, a map from route name to component. It starts with the first. */
export function ScreenStack({ screens, screenLayout }) {
  return (
    <Stack.Navigator screenLayout={screenLayout} screenOptions={SCREEN_OPTIONS}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
