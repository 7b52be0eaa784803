import { View } from 'react-native';
import { paceText } from '../strings/goals';
import { themedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  ahead: { icon: 'trending-up', tone: 'success' },
  onTrack: { icon: 'check', tone: 'success' },
  behind: { icon: 'trending-down', tone: 'warning' },
};

export function PaceBadge({ verdict }) {
  const styles = useStyles();
  const { icon, tone } = LOOKS[verdict];
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Icon name={icon} size="mark" tone={tone} />
      <Text variant="smallLabel" tone={tone}>
        {paceText.verdicts[verdict]}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 20,
  },
  success: { backgroundColor: colors.successSoft },
  warning: { backgroundColor: colors.warningSoft },
}));
