import { GROUP_SEPARATOR } from '@scanstead/core/barcodes/gs1.js';
import { liveTypesFor, SYMBOLOGIES } from '@scanstead/core/barcodes/symbologies.js';
import { readsOfEvent } from '@scanstead/mobile/device/cameraEvents.js';
import { stillDecoder } from '@scanstead/mobile/device/stillDecoder.js';
import { boxInView, cornersOf, cropFor } from '@scanstead/mobile/scanning/boxes.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { scene, showLabels } from './scene.js';
import { ScenePicker } from './ScenePicker.js';

const FRAME_MS = 100;
const ANDROID_GS1_MARKS = { code128: ']C1', datamatrix: GROUP_SEPARATOR };

/** Shows the scene, really decodes it, and like Android reports only its first code in each frame. */
export function StandInCamera({ symbologies, torch, onStatus, onReads }) {
  const { picture } = useStore(scene);
  const imageRef = useRef(null);

  const sendFrame = useEffectEvent((codes) => {
    const view = sizeOf(imageRef.current);
    const event = codes
      .map((code) => androidEvent(code, boxInView(code.box, view, picture)))
      .find(({ type }) => liveTypesFor(symbologies).includes(type));
    if (event) onReads(readsOfEvent(event, { symbologies }));
  });

  useEffect(() => {
    if (!scene.getState().picture) showLabels([]);
    onStatus({ takeStill: async () => scene.getState().picture });
    return () => {
      onStatus({});
      scene.setState({ picture: null });
    };
  }, [onStatus]);

  useEffect(() => {
    if (!picture) return undefined;
    let codes = [];
    const view = sizeOf(imageRef.current);
    const options = { crop: cropFor(view, view, picture) };
    stillDecoder.readCodes(picture, options).then((found) => {
      codes = found.codes;
    }, console.debug);
    const frames = setInterval(() => sendFrame(codes), FRAME_MS);
    return () => clearInterval(frames);
  }, [picture]);

  const filter = torch ? 'brightness(1.3)' : 'none';
  return (
    <>
      <img ref={imageRef} src={picture?.uri} alt="" style={{ ...FILL, filter }} />
      <ScenePicker />
    </>
  );
}

function androidEvent({ value, symbology, gs1 }, box) {
  const mark = (gs1 && /^\d/.test(value) && ANDROID_GS1_MARKS[symbology]) || '';
  const type = SYMBOLOGIES.find(({ id }) => id === symbology).live;
  return { type, data: value.split('\n')[0], raw: mark + value, cornerPoints: cornersOf(box) };
}

function sizeOf(image) {
  return { width: image?.clientWidth, height: image?.clientHeight };
}

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
