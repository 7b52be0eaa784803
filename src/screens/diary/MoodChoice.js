import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MOODS } from '../../rules/records';
import { diaryText, entryText } from '../../strings/diary';
import { GRID_TEXT_SCALE, themedStyles } from '../../theme';

export const MOOD_ICONS = {
  1: 'emoticon-cry-outline',
  2: 'emoticon-sad-outline',
  3: 'emoticon-neutral-outline',
  4: 'emoticon-happy-outline',
  5: 'emoticon-excited-outline',
};

/** A tap on the chosen mood clears it. */
export const MoodChoice = memo(function MoodChoice({ mood, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={entryText.mood} style={styles.moods}>
      {MOODS.map((value) => {
        const chosen = value === mood;
        const tone = chosen ? 'primary' : 'muted';
        return (
          <Touchable
            key={value}
            role="radio"
            label={diaryText.mood(value)}
            aria-checked={chosen}
            onPress={() => onChange({ mood: chosen ? null : value })}
            style={[styles.mood, chosen && styles.chosen]}
          >
            <Icon name={MOOD_ICONS[value]} size="mood" tone={tone} />
            <Text
              variant={chosen ? 'smallLabel' : 'small'}
              tone={tone}
              maxFontSizeMultiplier={GRID_TEXT_SCALE}
            >
              {diaryText.moodName(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  moods: { flexDirection: 'row' },
  mood: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: 12 },
  chosen: { backgroundColor: colors.primarySoft },
}));
