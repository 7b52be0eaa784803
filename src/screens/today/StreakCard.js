import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { goalsText } from '../../strings/goals';
import { yearText } from '../../strings/year';
import { layout } from '../../theme';
import { CheckInButton } from './CheckInButton';
import { StreakFigures } from './StreakFigures';

export const StreakCard = memo(function StreakCard() {
  const { navigate } = useNavigation();
  return (
    <Card style={styles.card}>
      <StreakFigures />
      <CheckInButton />
      <View style={styles.links}>
        <Button
          kind="link"
          icon="dots-grid"
          label={yearText.title}
          onPress={() => navigate('YourYear')}
          style={layout.grow}
        />
        <Button
          kind="link"
          icon="trophy-outline"
          label={goalsText.completedTitle}
          onPress={() => navigate('CompletedGoals')}
          style={layout.grow}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  links: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 4 },
});
