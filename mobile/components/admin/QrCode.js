import { drawQrCode } from '@scanstead/client/qrCode.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { corners } from '../../constants/metrics.js';

/** Black on white in dark mode too, which every camera reads. */
export function QrCode({ text, label }) {
  const { path, size } = drawQrCode(text);
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    aspectRatio: 1,
    borderRadius: corners.input,
    backgroundColor: 'white',
  },
});
