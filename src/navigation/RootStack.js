import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'react-redux';
import { CrashBoundary } from '../components/CrashBoundary';
import { useFeedback } from '../components/feedback/FeedbackHost';
import { EntryEditor } from '../screens/diary/EntryEditor';
import { CompletedGoals } from '../screens/goals/CompletedGoals';
import { GoalDetail } from '../screens/goals/detail/GoalDetail';
import { GoalEditor } from '../screens/goals/GoalEditor';
import { CrashNotice } from '../screens/launch/CrashNotice';
import { Review } from '../screens/today/review/Review';
import { YourYear } from '../screens/today/year/YourYear';
import { selectDraft } from '../store/drafts';
import { layout, useLook } from '../theme';
import { Tabs } from './Tabs';

const Root = createStackNavigator();
const NO_DOCUMENT_TITLE = { enabled: false };

const guarded = ({ children, navigation }) => (
  <CrashBoundary
    Fallback={CrashNotice}
    onBack={navigation.canGoBack() ? navigation.goBack : undefined}
  >
    {children}
  </CrashBoundary>
);

/** Text that could not be saved last time opens again, over the diary. */
function firstRoutes(state) {
  const draft = selectDraft(state);
  const routes = [
    { name: 'Tabs', params: { screen: 'Diary' } },
    { name: 'EntryEditor', params: { draft } },
  ];
  return draft && { routes };
}

export function RootStack() {
  const { colors, scheme, motion } = useLook();
  const store = useStore();
  const { screenChanged } = useFeedback();
  const [initialState] = useState(() => firstRoutes(store.getState()));
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.ground,
        card: colors.card,
        border: colors.line,
      },
    }),
    [colors, scheme],
  );

  // `getComponent` leaves a screen's modules unloaded until it is first opened.
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={NO_DOCUMENT_TITLE}
    >
      <Root.Navigator
        screenLayout={guarded}
        screenListeners={({ route }) => ({
          focus: () => screenChanged({ isStacked: route.name !== 'Tabs' }),
        })}
        screenOptions={{
          headerShown: false,
          cardStyle: layout.fill,
          gestureEnabled: Platform.OS === 'ios', // By default the swipe back goes with the animation.
          ...(!motion && { animation: 'none' }),
        }}
      >
        <Root.Screen name="Tabs" component={Tabs} />
        <Root.Screen name="GoalDetail" getComponent={() => GoalDetail} />
        <Root.Screen name="GoalEditor" getComponent={() => GoalEditor} />
        <Root.Screen name="CompletedGoals" getComponent={() => CompletedGoals} />
        <Root.Screen name="YourYear" getComponent={() => YourYear} />
        <Root.Screen name="Review" getComponent={() => Review} />
        <Root.Screen name="EntryEditor" getComponent={() => EntryEditor} />
      </Root.Navigator>
    </NavigationContainer>
  );
}
