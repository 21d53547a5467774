import { useMutation } from '@tanstack/react-query';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { useDevice } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { AnswerPicture, usePictureFrame } from './AnswerPicture.js';
import { ClearAnswer } from './ClearAnswer.js';
import { DeniedBanner } from './DeniedBanner.js';

const words = strings.questions;

export function PhotoAnswer({ ref, question, answer, onChange }) {
  const { photos, mediaFiles } = useDevice();
  const frame = usePictureFrame('photo');
  const underWay = useRef(null);

  async function shoot() {
    const { uri, denied } = await photos.take();
    if (!uri) return { denied };
    const taken = { mediaPath: await mediaFiles.keep(uri, 'jpg') };
    onChange(taken);
    return { taken };
  }

  const shot = useMutation({
    mutationFn() {
      underWay.current = shoot();
      return underWay.current;
    },
    onSettled() {
      underWay.current = null;
    },
  });

  // Shrinking takes a moment, in which Submit must not go ahead without the photo.
  useImperativeHandle(ref, () => ({ finish: async () => (await underWay.current)?.taken }));

  return (
    <>
      <Banner message={shot.isError && words.photo.failed} />
      <DeniedBanner message={shot.data?.denied && words.photo.denied} />
      {answer.mediaPath ? (
        <AnswerPicture type="photo" prompt={question.prompt} mediaPath={answer.mediaPath} />
      ) : (
        <View style={[frame, styles.empty]}>
          <Icon name="image-outline" size={40} />
          <Text muted>{words.photo.none}</Text>
        </View>
      )}
      <Button
        kind="secondary"
        icon="camera-outline"
        label={answer.mediaPath ? words.photo.retake : words.photo.take}
        busy={shot.isPending}
        onPress={shot.mutate}
      />
      <ClearAnswer question={question} answer={answer} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { aspectRatio: 2, alignItems: 'center', justifyContent: 'center', gap: spacing.gap },
});
