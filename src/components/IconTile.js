import { View } from 'react-native';
import { layout, themedStyles } from '../theme';
import { Icon } from './Icon';

export function IconTile({ name }) {
  return (
    <View style={[layout.centered, useStyles().tile]}>
      <Icon name={name} tone="primary" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { width: 40, height: 40, borderRadius: 12, backgroundColor: colors.primarySoft },
}));
