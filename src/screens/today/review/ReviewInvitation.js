import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { selectGoalsToReview } from '../../../store/goals';
import { reviewText } from '../../../strings/year';
import { layout, themedStyles } from '../../../theme';

export function ReviewInvitation() {
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useSelector((state) => selectGoalsToReview(state).length);
  if (count === 0) return null;
  return (
    <Card flush style={[layout.spread, styles.card]}>
      <Text variant="caption" style={styles.words}>
        {reviewText.invitation(count)}
      </Text>
      <Button kind="link" label={reviewText.title} onPress={() => navigation.navigate('Review')} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    paddingLeft: 14,
    paddingRight: 8,
    paddingVertical: 4,
    backgroundColor: colors.primarySoft,
  },
  words: { flex: 1, minWidth: 160 },
}));
