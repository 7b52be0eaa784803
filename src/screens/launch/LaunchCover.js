import { Image, View } from 'react-native';
import mark from '../../../assets/images/launch.png';
import { common } from '../../strings/common';
import { layout, themedStyles } from '../../theme';

/** Continues the native launch screen until the data is read, so no empty state is glimpsed. */
export function LaunchCover() {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={common.opening} style={[layout.centered, styles.cover]}>
      <Image source={mark} fadeDuration={0} style={styles.mark} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { flex: 1, backgroundColor: colors.brand },
  mark: { width: 288, height: 288 },
}));
