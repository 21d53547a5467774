import { ActivityIndicator, Image } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useServerPicture } from '../../hooks/history/useServerPicture.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { usePictureFrame } from '../questions/AnswerPicture.js';

/** A sent picture that the phone no longer keeps. */
export function ServerPicture({ scanId, answer: { questionId, type, prompt } }) {
  const { data: uri, error, isFetching, refetch } = useServerPicture(scanId, questionId);
  const { accent } = usePalette();
  const frame = usePictureFrame(type);

  if (uri) return <Image alt={prompt} source={{ uri }} resizeMode="contain" style={frame} />;
  if (!error || isFetching) return <ActivityIndicator color={accent.ink} style={frame} />;
  const retry = { label: strings.common.retry, onPress: refetch };
  return (
    <Banner
      tone="neutral"
      message={strings.history.pictureOnServer(error.message)}
      action={retry}
    />
  );
}
