import { memo } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { calendarText } from '../strings/calendar';
import { diaryText } from '../strings/diary';
import { goalsText } from '../strings/goals';
import { settingsText } from '../strings/settings';
import { todayText } from '../strings/today';
import { layout, themedStyles } from '../theme';
import { useHeadStart } from './headStart';

const TABS = {
  Today: { label: todayText.title, icon: 'white-balance-sunny' },
  Goals: { label: goalsText.title, icon: 'flag-variant' },
  Calendar: { label: calendarText.title, icon: 'calendar-month' },
  Diary: { label: diaryText.title, icon: 'notebook' },
  Settings: { label: settingsText.title, icon: 'cog' },
};

// React Native gives the tab role no trait on iOS, where a tab is a button that can be selected.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TabButton = memo(function TabButton({ name, selected, navigation }) {
  const styles = useStyles();
  const { label, icon } = TABS[name];
  const tone = selected ? 'primary' : 'muted';
  return (
    <Touchable
      role={TAB_ROLE}
      label={label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View style={[layout.centered, styles.pill, selected && styles.selected]}>
        <Icon name={icon} tone={tone} />
      </View>
      <Text variant={selected ? 'smallLabel' : 'small'} tone={tone} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }) {
  useHeadStart(navigation, 'Calendar');
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map(({ name }, index) => (
          <TabButton
            key={name}
            name={name}
            selected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 8, borderRadius: 16 },
  pill: { width: 56, height: 32, borderRadius: 16, overflow: 'hidden' },
  selected: { backgroundColor: colors.primarySoft },
}));
