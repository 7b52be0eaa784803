import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CrashBoundary } from '../components/CrashBoundary';
import { useFeedback } from '../components/feedback/FeedbackHost';
import { CalendarTab } from '../screens/calendar/CalendarTab';
import { DiaryTab } from '../screens/diary/DiaryTab';
import { GoalsTab } from '../screens/goals/GoalsTab';
import { CrashNotice } from '../screens/launch/CrashNotice';
import { SettingsTab } from '../screens/settings/SettingsTab';
import { TodayTab } from '../screens/today/TodayTab';
import { InSpareTime } from './headStart';
import { TabBar } from './TabBar';

const Bottom = createBottomTabNavigator();
const OPTIONS = { headerShown: false };

const drawTabBar = (props) => <TabBar {...props} />;

const guarded = ({ children }) => (
  <CrashBoundary Fallback={CrashNotice} inTab>
    {children}
  </CrashBoundary>
);

const PreparedCalendar = (props) => (
  <InSpareTime>
    <CalendarTab {...props} />
  </InSpareTime>
);

export function Tabs() {
  const { withdrawAction } = useFeedback();
  return (
    <Bottom.Navigator
      screenListeners={{ focus: withdrawAction }}
      tabBar={drawTabBar}
      screenLayout={guarded}
      screenOptions={OPTIONS}
    >
      <Bottom.Screen name="Today" component={TodayTab} />
      <Bottom.Screen name="Goals" getComponent={() => GoalsTab} />
      <Bottom.Screen name="Calendar" component={PreparedCalendar} />
      <Bottom.Screen name="Diary" getComponent={() => DiaryTab} />
      <Bottom.Screen name="Settings" getComponent={() => SettingsTab} />
    </Bottom.Navigator>
  );
}
